package main

import (
	"errors"
	"fmt"
	"os"
	"strings"

	"github.com/spf13/cobra"
	"golang.org/x/text/encoding/htmlindex"

	"machipit/server/internal/csvtable"
	"machipit/server/internal/postgres"
	"machipit/server/internal/shopimport"
)

// minProgressShopCount is the size from which an import takes long enough to show progress.
const minProgressShopCount = 5000

const importShopsHelp = `Add and update shops from a CSV file. If any row is invalid, nothing is written.

Required columns: name (店舗名), address (住所), phone (電話番号), lat (緯度), lng (経度).
Optional columns: id (店舗ID), purposes (サービス), categories (カテゴリ), hours (営業時間).

A shop is identified by its id, else by its phone number and name. A rerun adds no
duplicates, deletes nothing, and leaves alone a profile that the shop's staff have saved.`

type importShopsOptions struct {
	isDryRun     bool
	encodingName string
	purposes     []string
}

func newImportShopsCommand() *cobra.Command {
	var options importShopsOptions
	command := &cobra.Command{
		Use:     "import-shops FILE",
		Short:   "Add and update shops from a CSV file",
		Long:    importShopsHelp,
		Example: "  machipit import-shops shops.csv --encoding shift_jis --purposes repair,inspection --dry-run",
		Args:    cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			file, err := readShopFile(arguments[0], options)
			if err != nil {
				return fmt.Errorf("nothing was imported from %s:\n%w", arguments[0], err)
			}
			if len(file.IgnoredHeaders) > 0 {
				command.PrintErrf("Ignoring the columns %q.\n", file.IgnoredHeaders)
			}
			return withDatabase(command.Context(), func(database *postgres.Database) error {
				importer := &shopimport.Service{DB: database.GORM}
				if options.isDryRun {
					return previewShops(command, importer, file.Entries)
				}
				return importShops(command, importer, file.Entries)
			})
		},
	}
	command.Flags().BoolVar(&options.isDryRun, "dry-run", false, "check the file and count the changes without making them")
	command.Flags().StringVar(&options.encodingName, "encoding", "utf-8", "the file's encoding; Japanese Excel saves shift_jis")
	command.Flags().StringSliceVar(&options.purposes, "purposes", nil,
		"the purposes of a row that lists none: parts_install, repair, oil_change, inspection")
	return command
}

func readShopFile(path string, options importShopsOptions) (shopimport.File, error) {
	defaultPurposes, err := shopimport.ParsePurposes(strings.Join(options.purposes, ","))
	if err != nil {
		return shopimport.File{}, fmt.Errorf("--purposes: %w", err)
	}
	encoding, err := htmlindex.Get(options.encodingName)
	if err != nil {
		return shopimport.File{}, fmt.Errorf("--encoding: unknown name %q; use utf-8, shift_jis (which covers CP932) or euc-jp", options.encodingName)
	}
	content, err := os.ReadFile(path)
	if err != nil {
		return shopimport.File{}, err
	}
	text, err := csvtable.Decode(content, encoding)
	if errors.Is(err, csvtable.ErrInvalidEncoding) {
		err = fmt.Errorf("%w; save the file as \"CSV UTF-8\", or name its encoding, as in --encoding shift_jis", err)
	}
	if err != nil {
		return shopimport.File{}, err
	}
	return shopimport.Parse(text, defaultPurposes)
}

func previewShops(command *cobra.Command, importer *shopimport.Service, entries []shopimport.Entry) error {
	summary, err := importer.Preview(command.Context(), entries)
	if err != nil {
		return err
	}
	fmt.Fprintln(command.OutOrStdout(), "Dry run, nothing was written.", formatShopSummary(summary))
	return nil
}

func importShops(command *cobra.Command, importer *shopimport.Service, entries []shopimport.Entry) error {
	summary, err := importer.Import(command.Context(), entries, func(writtenCount, totalCount int) {
		if totalCount >= minProgressShopCount {
			command.PrintErrf("Writing shops: %d of %d\n", writtenCount, totalCount)
		}
	})
	if err != nil {
		return fmt.Errorf("nothing was imported:\n%w", err)
	}
	fmt.Fprintln(command.OutOrStdout(), formatShopSummary(summary))
	return nil
}

func formatShopSummary(summary shopimport.Summary) string {
	return fmt.Sprintf("Shops: %d added, %d updated, %d unchanged, %d kept as their staff edited them.",
		summary.AddedCount, summary.UpdatedCount, summary.UnchangedCount, summary.EditedByStaffCount)
}

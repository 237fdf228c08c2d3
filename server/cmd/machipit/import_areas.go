package main

import (
	"fmt"
	"io"

	"github.com/spf13/cobra"

	"machipit/server/internal/area"
	"machipit/server/internal/areaimport"
	"machipit/server/internal/postgres"
)

func newImportAreasCommand() *cobra.Command {
	var paths areaimport.Paths
	command := &cobra.Command{
		Use:   "import-areas --cities FILE --positions FILE --postal-codes FILE",
		Short: "Replace the areas and postal codes with those of the official files",
		Long: `Replace the areas and postal codes with those of the official files, in one transaction.
Each FILE is a UTF-8 CSV file as published, or the zip archive that holds it.`,
		Example: "  machipit import-areas --cities mt_city_all.csv --positions mt_city_pos_all.csv --postal-codes utf_ken_all.zip",
		Args:    cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			dataset, err := areaimport.Read(paths)
			if err != nil {
				return err
			}
			return withDatabase(command.Context(), func(database *postgres.Database) error {
				areas := area.Service{DB: database.GORM}
				changes, err := areas.ReplaceAll(command.Context(), dataset.Areas, dataset.PostalCodes)
				if err != nil {
					return err
				}
				printAreaChanges(command.OutOrStdout(), dataset, changes)
				return nil
			})
		},
	}
	command.Flags().StringVar(&paths.Cities, "cities", "", "the Digital Agency's municipality `FILE`, mt_city_all.csv")
	command.Flags().StringVar(&paths.Positions, "positions", "", "the Digital Agency's position `FILE`, mt_city_pos_all.csv")
	command.Flags().StringVar(&paths.PostalCodes, "postal-codes", "", "Japan Post's UTF-8 `FILE`, utf_ken_all.zip")
	for _, name := range []string{"cities", "positions", "postal-codes"} {
		cobra.CheckErr(command.MarkFlagRequired(name))
	}
	return command
}

func printAreaChanges(output io.Writer, dataset areaimport.Dataset, changes area.Changes) {
	fmt.Fprintf(output, "Read %d prefectures, %d areas and %d postal codes in %d code and area pairs.\n",
		dataset.PrefectureCount, len(dataset.Areas), dataset.CountDistinctCodes(), len(dataset.PostalCodes))
	if changes == (area.Changes{}) {
		fmt.Fprintln(output, "Nothing changed: the database already matches these files.")
		return
	}
	fmt.Fprintf(output, "Areas: %d added or updated, %d removed. Pairs: %d added, %d removed.\n",
		changes.SavedAreaCount, changes.RemovedAreaCount, changes.AddedPostalCodeCount, changes.RemovedPostalCodeCount)
}

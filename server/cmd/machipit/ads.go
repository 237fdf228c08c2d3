package main

import (
	"fmt"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"machipit/server/internal/ad"
	"machipit/server/internal/entity"
	"machipit/server/internal/postgres"
)

func newPublishAdCommand() *cobra.Command {
	var draft ad.AdSlot
	command := &cobra.Command{
		Use:   "publish-ad IMAGE --placement SCREEN --url URL --alt TEXT",
		Short: "Publish a banner ad",
		Long: `Publish a banner ad and print its id.

IMAGE is a JPEG or PNG with an aspect ratio of 16:5, such as 1280x400.
A screen shows one ad, chosen at random from the ads of its placement.`,
		Example: `  machipit publish-ad tires.png --placement home --url https://example.com/tires --alt "Winter tire sale"`,
		Args:    cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			if err := withFile(arguments[0], ad.ValidateBanner); err != nil {
				return err
			}
			return withDatabase(command.Context(), func(database *postgres.Database) error {
				return publishAd(command, database.GORM, draft, arguments[0])
			})
		},
	}
	command.Flags().StringVar((*string)(&draft.Placement), "placement", "", fmt.Sprintf("screen that shows the ad, one of %v (required)", ad.Placements))
	command.Flags().StringVar(&draft.TargetURL, "url", "", "https address that a tap opens (required)")
	command.Flags().StringVar(&draft.AltText, "alt", "", "description for screen readers (required)")
	for _, flagName := range []string{"placement", "url", "alt"} {
		cobra.CheckErr(command.MarkFlagRequired(flagName))
	}
	return command
}

func publishAd(command *cobra.Command, db *gorm.DB, draft ad.AdSlot, imagePath string) (err error) {
	if draft.PhotoID, err = storeImageFile(command.Context(), db, imagePath); err != nil {
		return err
	}
	adID, err := (&ad.Service{DB: db}).Publish(command.Context(), draft)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(command.OutOrStdout(), "Published ad %s.\n", adID)
	return err
}

func newListAdsCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "list-ads",
		Short: "List the published ads with their ids, by placement",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return withDatabase(command.Context(), func(database *postgres.Database) error {
				ads, err := (&ad.Service{DB: database.GORM}).ListAll(command.Context())
				if err != nil {
					return err
				}
				return printTable(command.OutOrStdout(), []string{"ID", "PLACEMENT", "URL", "ALT"}, ads, func(row ad.AdSlot) []any {
					return []any{row.ID, row.Placement, row.TargetURL, row.AltText}
				})
			})
		},
	}
}

func newRemoveAdCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "remove-ad ID",
		Short: "Delete an ad and its reports; list-ads shows the ids",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return changeRow(command, arguments[0], "Removed ad", func(db *gorm.DB, adID entity.ID) error {
				return (&ad.Service{DB: db}).Remove(command.Context(), adID)
			})
		},
	}
}

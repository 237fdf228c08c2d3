package main

import (
	"fmt"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"machipit/server/internal/clock"
	"machipit/server/internal/entity"
	"machipit/server/internal/postgres"
	"machipit/server/internal/report"
	"machipit/server/internal/review"
)

func newListReportsCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "list-reports",
		Short: "List the reviews and ads that users reported",
		Long: `List the reviews and ads that users reported, most reported first.

ID is the review's or the ad's. A line leaves the list after hide-review,
remove-ad or dismiss-reports.`,
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return withDatabase(command.Context(), func(database *postgres.Database) error {
				summaries, err := newReportService(database.GORM).ListOpen(command.Context())
				if err != nil {
					return err
				}
				header := []string{"TYPE", "ID", "REPORTS", "LATEST", "REASONS", "TEXT"}
				return printTable(command.OutOrStdout(), header, summaries, func(row report.Summary) []any {
					return []any{row.TargetType, row.TargetID, row.ReportCount, clock.DateInJapan(row.LastReportedAt), row.Reasons, row.Text}
				})
			})
		},
	}
}

func newDismissReportsCommand() *cobra.Command {
	return &cobra.Command{
		Use:     "dismiss-reports review|ad ID",
		Short:   "Delete the reports on a review or an ad, which stays published",
		Example: "  machipit dismiss-reports review 42",
		Args:    cobra.ExactArgs(2),
		RunE: func(command *cobra.Command, arguments []string) error {
			targetType := report.TargetType(arguments[0])
			if targetType != report.TargetReview && targetType != report.TargetAd {
				return fmt.Errorf("type %q must be review or ad", targetType)
			}
			return changeRow(command, arguments[1], "Dismissed the reports on "+arguments[0], func(db *gorm.DB, targetID entity.ID) error {
				return newReportService(db).Dismiss(command.Context(), report.Target{Type: targetType, ID: targetID})
			})
		},
	}
}

func newHideReviewCommand() *cobra.Command {
	var undo bool
	command := &cobra.Command{
		Use:   "hide-review ID",
		Short: "Hide a review from everyone and leave it out of the shop's rating",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			outcome := "Hid review"
			if undo {
				outcome = "Restored review"
			}
			return changeRow(command, arguments[0], outcome, func(db *gorm.DB, reviewID entity.ID) error {
				return (&review.Service{DB: db, Clock: clock.System{}}).SetHidden(command.Context(), reviewID, !undo)
			})
		},
	}
	command.Flags().BoolVar(&undo, "undo", false, "show the review and count it again")
	return command
}

func newReportService(db *gorm.DB) *report.Service {
	return &report.Service{DB: db, Clock: clock.System{}}
}

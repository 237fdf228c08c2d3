package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"machipit/server/internal/postgres"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Bring the database schema up to date",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return withDatabase(command.Context(), func(*postgres.Database) error {
				fmt.Fprintln(command.OutOrStdout(), "The database schema is up to date.")
				return nil
			})
		},
	}
}

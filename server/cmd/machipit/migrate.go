package main

import (
	"github.com/spf13/cobra"

	"machipit/server/internal/postgres"
	"machipit/server/migrations"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Bring the database schema up to date",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return withDatabase(command.Context(), func(database *postgres.Database) error {
				return migrations.Apply(command.Context(), database.SQL)
			})
		},
	}
}

package main

import (
	"fmt"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"machipit/server/internal/entity"
	"machipit/server/internal/postgres"
)

// changeRow runs change on the row that idArgument names, then prints outcome followed by the id.
func changeRow(command *cobra.Command, idArgument, outcome string, change func(*gorm.DB, entity.ID) error) error {
	id, err := entity.ParseID(idArgument)
	if err != nil {
		return fmt.Errorf("ID %q must be a number", idArgument)
	}
	return withDatabase(command.Context(), func(database *postgres.Database) error {
		if err := change(database.GORM, id); err != nil {
			return err
		}
		_, err := fmt.Fprintf(command.OutOrStdout(), "%s %s.\n", outcome, id)
		return err
	})
}

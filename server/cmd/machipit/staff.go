package main

import (
	"fmt"
	"strings"

	"github.com/spf13/cobra"

	"machipit/server/internal/account"
	"machipit/server/internal/clock"
	"machipit/server/internal/entity"
	"machipit/server/internal/postgres"
	"machipit/server/internal/staff"
)

func newListShopsCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "list-shops [TEXT]",
		Short: "List shops with their ids and staff",
		Long: `List shops with their ids and staff.

TEXT is part of a name, an address or a phone number, or the email of a member of staff.`,
		Example: "  machipit list-shops 神田",
		RunE: func(command *cobra.Command, arguments []string) error {
			return withDatabase(command.Context(), func(database *postgres.Database) error {
				listings, err := newStaffService(database).ListShops(command.Context(), strings.Join(arguments, " "))
				if err != nil {
					return err
				}
				header := []string{"ID", "PHONE", "STAFF", "NAME", "ADDRESS"}
				return printTable(command.OutOrStdout(), header, listings, func(row staff.ShopListing) []any {
					return []any{row.ID, row.Phone, row.StaffEmails, row.Name, row.Address}
				})
			})
		},
	}
}

func newAddStaffCommand() *cobra.Command {
	var shopID entity.ID
	command := &cobra.Command{
		Use:   "add-staff EMAIL --shop ID",
		Short: "Give an account access to a shop's console",
		Long: `Give an account access to a shop's console, creating the account if needed.
It applies at once, also on a phone that is already signed in.`,
		Example: "  machipit add-staff manager@example.jp --shop 42",
		Args:    cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return changeStaff(command, arguments[0], func(service *staff.Service, email string) error {
				staffShop, err := service.Add(command.Context(), email, shopID)
				if err != nil {
					return err
				}
				fmt.Fprintf(command.OutOrStdout(), "%s is staff of shop %s, %q.\n", email, staffShop.ID, staffShop.Name)
				return nil
			})
		},
	}
	command.Flags().TextVar(&shopID, "shop", shopID, "the shop's `ID`, as list-shops shows it (required)")
	cobra.CheckErr(command.MarkFlagRequired("shop"))
	return command
}

func newRemoveStaffCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "remove-staff EMAIL",
		Short: "End an account's access to its shop's console",
		Long: `End an account's access to its shop's console. It stays a car owner's account.
It applies at once, also on a phone that is already signed in.`,
		Args: cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return changeStaff(command, arguments[0], func(service *staff.Service, email string) error {
				staffShop, err := service.Remove(command.Context(), email)
				if err != nil {
					return err
				}
				fmt.Fprintf(command.OutOrStdout(), "%s is no longer staff of shop %s, %q.\n", email, staffShop.ID, staffShop.Name)
				if !staffShop.HasStaff {
					fmt.Fprintln(command.OutOrStdout(), "The shop has no staff left: it takes no new bookings, and nobody can answer its open ones.")
				}
				return nil
			})
		},
	}
}

// changeStaff runs change with the normalised form of emailArgument.
func changeStaff(command *cobra.Command, emailArgument string, change func(service *staff.Service, email string) error) error {
	email, isValid := account.NormalizeEmail(emailArgument)
	if !isValid {
		return fmt.Errorf("EMAIL %q is not an email address", emailArgument)
	}
	return withDatabase(command.Context(), func(database *postgres.Database) error {
		return change(newStaffService(database), email)
	})
}

func newStaffService(database *postgres.Database) *staff.Service {
	return &staff.Service{DB: database.GORM, Clock: clock.System{}}
}

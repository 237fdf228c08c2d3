// Command machipit runs the API server and the operator's commands.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/spf13/cobra"

	"machipit/server/internal/apperror"
	"machipit/server/internal/locale"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "Error:", describeError(err))
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:           "machipit",
		Short:         "Machipit's API server and operator commands",
		Long:          "Machipit's API server and operator commands.\nEach command reads DATABASE_URL and first brings the schema up to date.",
		SilenceUsage:  true,
		SilenceErrors: true,
	}
	addCommandGroup(root, "Server", newServeCommand(), newMigrateCommand())
	addCommandGroup(root, "Areas, shops and staff",
		newImportAreasCommand(), newImportShopsCommand(), newListShopsCommand(), newAddStaffCommand(), newRemoveStaffCommand())
	addCommandGroup(root, "Articles and ads",
		newPublishArticleCommand(), newListArticlesCommand(), newRemoveArticleCommand(),
		newPublishAdCommand(), newListAdsCommand(), newRemoveAdCommand())
	addCommandGroup(root, "Moderation", newListReportsCommand(), newDismissReportsCommand(), newHideReviewCommand())
	return root
}

func addCommandGroup(root *cobra.Command, title string, commands ...*cobra.Command) {
	root.AddGroup(&cobra.Group{ID: title, Title: title + ":"})
	for _, command := range commands {
		command.GroupID = title
		root.AddCommand(command)
	}
}

// describeError replaces the code of a wrapped apperror.Error with its English message.
func describeError(err error) string {
	cause, ok := errors.AsType[*apperror.Error](err)
	if !ok {
		return err.Error()
	}
	return strings.Replace(err.Error(), cause.Code, locale.English.Translate("error."+cause.Code, cause.Params), 1)
}

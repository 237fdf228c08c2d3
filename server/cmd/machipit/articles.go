package main

import (
	"fmt"
	"io"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"machipit/server/internal/article"
	"machipit/server/internal/clock"
	"machipit/server/internal/entity"
	"machipit/server/internal/postgres"
)

func newPublishArticleCommand() *cobra.Command {
	var draft article.Article
	var coverPath string
	command := &cobra.Command{
		Use:   "publish-article FILE --language LANGUAGE --summary TEXT",
		Short: "Publish a Markdown file as an article",
		Long: `Publish a Markdown file as an article and print its id.

FILE is UTF-8 and starts with the title, as "# Title". Tables are supported.
Raw HTML, and link or image addresses other than https, are dropped.`,
		Example: `  machipit publish-article oil.md --language en --summary "Intervals by engine type." --cover oil.jpg`,
		Args:    cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			err := withFile(arguments[0], func(source io.Reader) (err error) {
				draft.Title, draft.Body, err = article.ReadSource(source)
				return err
			})
			if err != nil {
				return err
			}
			return withDatabase(command.Context(), func(database *postgres.Database) error {
				return publishArticle(command, database.GORM, draft, coverPath)
			})
		},
	}
	command.Flags().StringVar((*string)(&draft.Language), "language", "", "language of the article: ja or en (required)")
	command.Flags().StringVar(&draft.Summary, "summary", "", "one or two sentences for the article list (required)")
	command.Flags().StringVar(&coverPath, "cover", "", "JPEG or PNG `file` for the cover")
	cobra.CheckErr(command.MarkFlagRequired("language"))
	cobra.CheckErr(command.MarkFlagRequired("summary"))
	return command
}

func publishArticle(command *cobra.Command, db *gorm.DB, draft article.Article, coverPath string) error {
	if coverPath != "" {
		photoID, err := storeImageFile(command.Context(), db, coverPath)
		if err != nil {
			return err
		}
		draft.CoverPhotoID = &photoID
	}
	articleID, err := newArticleService(db).Publish(command.Context(), draft)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(command.OutOrStdout(), "Published article %s.\n", articleID)
	return err
}

func newListArticlesCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "list-articles",
		Short: "List the published articles with their ids, newest first",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return withDatabase(command.Context(), func(database *postgres.Database) error {
				articles, err := newArticleService(database.GORM).ListAll(command.Context())
				if err != nil {
					return err
				}
				return printTable(command.OutOrStdout(), []string{"ID", "PUBLISHED", "LANGUAGE", "TITLE"}, articles, func(row article.Article) []any {
					return []any{row.ID, clock.DateInJapan(row.PublishedAt), row.Language, row.Title}
				})
			})
		},
	}
}

func newRemoveArticleCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "remove-article ID",
		Short: "Delete an article; list-articles shows the ids",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			return changeRow(command, arguments[0], "Removed article", func(db *gorm.DB, articleID entity.ID) error {
				return newArticleService(db).Remove(command.Context(), articleID)
			})
		},
	}
}

func newArticleService(db *gorm.DB) *article.Service {
	return &article.Service{DB: db, Clock: clock.System{}}
}

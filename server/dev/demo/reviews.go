package demo

import (
	"fmt"
	"math"
	"strings"
	"time"

	"machipit/server/internal/account"
	"machipit/server/internal/entity"
	"machipit/server/internal/locale"
	"machipit/server/internal/review"
	"machipit/server/internal/worktype"
)

const (
	reviewPeriod            = 500 * day
	ratingStandardDeviation = 0.65
	// ratingBias offsets what the upper limit of five stars takes from the mean.
	ratingBias = 0.15
)

// reviewTexts holds the two halves of a review: a sentence about the work, and a closing that fits the rating.
type reviewTexts struct {
	Topics           []reviewTopic
	ClosingsByRating map[int][]string
	Authors          []string
}

type reviewTopic struct {
	Service   worktype.Purpose
	Category  worktype.Category
	Praise    []string
	Criticism []string
}

func (s *seeder) insertReviews() error {
	authors := make([]account.User, len(s.data.reviews.Authors))
	for index, displayName := range s.data.reviews.Authors {
		authors[index] = account.NewUser(fmt.Sprintf("reviewer%d@example.com", index+1), locale.English, s.now.Add(-reviewPeriod))
		authors[index].DisplayName = displayName
	}
	if err := insertRows(s.tx, authors); err != nil {
		return err
	}

	var rows []review.Review
	var shopIDs []entity.ID
	for _, subject := range s.shops {
		shopIDs = append(shopIDs, subject.ID)
		for index := range subject.template.ReviewCount {
			rows = append(rows, s.generateReview(subject, takeNext(authors).ID, index))
		}
	}
	if err := insertRows(s.tx, rows); err != nil {
		return err
	}
	return review.RecomputeShopRatings(s.tx, shopIDs...)
}

// generateReview returns the review at index in the shop's list, which runs from newest to oldest.
func (s *seeder) generateReview(subject demoShop, authorID entity.ID, index int) review.Review {
	score := subject.template.TargetRating + ratingBias + s.random.NormFloat64()*ratingStandardDeviation
	rating := min(5, max(1, int(math.Round(score))))
	topic := takeNextMatch(s.data.reviews.Topics, func(candidate reviewTopic) bool {
		return subject.offersCategory(candidate.Category)
	})
	openings := topic.Praise
	if rating <= 3 {
		openings = topic.Criticism
	}
	periodFraction := (float64(index) + pickBetween(s.random, 0.1, 1)) / float64(subject.template.ReviewCount)
	return review.Review{
		UserID:    &authorID,
		ShopID:    subject.ID,
		Service:   topic.Service,
		Rating:    rating,
		Text:      strings.TrimSpace(takeNext(openings) + " " + takeNext(s.data.reviews.ClosingsByRating[rating])),
		CreatedAt: s.now.Add(-time.Duration(periodFraction * float64(reviewPeriod))),
	}
}

// Package staff lets the operator choose who works for a shop.
//
// A session reads its user's shop on every request, so a change applies to existing sessions at once.
package staff

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"machipit/server/internal/account"
	"machipit/server/internal/clock"
	"machipit/server/internal/entity"
	"machipit/server/internal/locale"
	"machipit/server/internal/postgres"
	"machipit/server/internal/shop"
)

// Service adds, removes and lists staff.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// Add makes the account of email staff of shopID, creating the account if needed. It returns the shop.
func (s *Service) Add(ctx context.Context, email string, shopID entity.ID) (shop.Shop, error) {
	var staffShop shop.Shop
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		err := tx.Take(&staffShop, "id = ?", shopID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return fmt.Errorf("there is no shop %s; list-shops shows the ids", shopID)
		}
		if err != nil {
			return fmt.Errorf("get shop %s: %w", shopID, err)
		}
		user, err := account.FindOrCreateUser(tx, account.NewUser(email, locale.Japanese, s.Clock.Now()))
		if err != nil {
			return err
		}
		if user.ShopID != nil && *user.ShopID != shopID {
			return fmt.Errorf("%s is staff of shop %s; run remove-staff first", email, user.ShopID)
		}
		return setShopID(tx, user.ID, &shopID)
	})
	return staffShop, err
}

// Remove makes the account of email an ordinary owner. It returns the shop as it is afterwards.
func (s *Service) Remove(ctx context.Context, email string) (shop.Shop, error) {
	var staffShop shop.Shop
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := lockUser(tx, email)
		if err != nil {
			return err
		}
		if user.ShopID == nil {
			return fmt.Errorf("%s is not staff of any shop", email)
		}
		if err := setShopID(tx, user.ID, nil); err != nil {
			return err
		}
		return tx.Take(&staffShop, "id = ?", *user.ShopID).Error
	})
	return staffShop, err
}

func lockUser(tx *gorm.DB, email string) (account.User, error) {
	var user account.User
	err := tx.Clauses(postgres.ForNoKeyUpdate).Take(&user, "email = ?", email).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return user, fmt.Errorf("there is no account for %s", email)
	}
	return user, err
}

func setShopID(tx *gorm.DB, userID entity.ID, shopID *entity.ID) error {
	if err := tx.Model(&account.User{}).Where("id = ?", userID).Update("shop_id", shopID).Error; err != nil {
		return fmt.Errorf("set shop_id of user %s: %w", userID, err)
	}
	return nil
}

package staff

import (
	"context"
	"fmt"
	"strings"

	"machipit/server/internal/account"
	"machipit/server/internal/entity"
	"machipit/server/internal/textnorm"
)

// ShopListing is a shop with its staff, as the operator sees it.
type ShopListing struct {
	ID          entity.ID
	Name        string
	Phone       string
	Address     string
	StaffEmails string // Separated by commas.
}

// ListShops returns the shops whose name, address or phone number contains text, or that have
// staff with that email. An empty text matches every shop.
func (s *Service) ListShops(ctx context.Context, text string) ([]ShopListing, error) {
	email, _ := account.NormalizeEmail(text)
	var listings []ShopListing
	err := s.DB.WithContext(ctx).Table("shops").
		Select(`id, name, phone, address,
			(SELECT string_agg(email, ',' ORDER BY email) FROM users WHERE shop_id = shops.id) AS staff_emails`).
		Where("strpos(search_name, ?) > 0", textnorm.FoldForSearch(text)).
		Or("strpos(lower(address), lower(?)) > 0", strings.TrimSpace(text)).
		Or("strpos(replace(phone, '-', ''), ?) > 0", textnorm.NormalizeDigits(text)).
		Or("id = (SELECT shop_id FROM users WHERE email = ?)", email).
		Order("id").Find(&listings).Error
	if err != nil {
		return nil, fmt.Errorf("list shops: %w", err)
	}
	return listings, nil
}

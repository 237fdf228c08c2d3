package shopimport_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"machipit/server/internal/worktype"
)

func TestPurposesAreReadByValueOrLabel(t *testing.T) {
	for _, list := range []string{
		"parts_install,repair,oil_change,inspection",
		"Fit my parts; Maintenance and repair | Oil change / Inspection",
		"車検・オイル交換・整備・修理・持ち込み取り付け",
		"持込取付　整備・修理、ｵｲﾙ交換／車検",
	} {
		assert.EqualValues(t, worktype.Purposes, parseShop(t, cells{"purposes": list}).Purposes, list)
	}
}

func TestDefaultPurposesApplyOnlyToARowWithoutAny(t *testing.T) {
	assert.EqualValues(t, []worktype.Purpose{worktype.Inspection}, parseShop(t, nil).Purposes)
	assert.EqualValues(t, []worktype.Purpose{worktype.Repair}, parseShop(t, cells{"purposes": "repair"}).Purposes)
}

func TestEveryCategoryIsReadByItsAPIValue(t *testing.T) {
	for _, category := range slices.Concat(worktype.PartCategories, worktype.RepairTypes) {
		parsed := parseShop(t, cells{"categories": string(category)})

		assert.EqualValues(t, []worktype.Category{category}, slices.Concat(parsed.PartCategories, parsed.RepairTypes))
	}
}

func TestPartCategoriesAreReadByTheAppsLabels(t *testing.T) {
	for _, list := range []string{
		"Tires and wheels, Suspension, Drive system, Intake and exhaust, Lights and blinkers, Exterior and aero, Navigation or toll tag",
		"タイヤ・ホイール、サスペンション、駆動系パーツ、吸排気パーツ、ライト・ウインカー、外装・エアロ、カーナビ・ETC",
	} {
		assert.EqualValues(t, worktype.PartCategories, parseShop(t, cells{"partCategories": list}).PartCategories, list)
	}
}

func TestRepairTypesAreReadByTheAppsLabels(t *testing.T) {
	for _, list := range []string{
		"Repainting, Scratch and dent repair, Glass coating, Undercarriage, Drivetrain, Intake and exhaust repair, " +
			"Engine, Light and blinker repair, Sheet metal and exterior, Electrical",
		"塗装、キズ・へこみ修理、ガラスコーティング、足回り修理、駆動系修理、吸排気系修理、エンジン修理、ライト・ウインカー修理、板金・外装修理、電装系修理",
	} {
		assert.EqualValues(t, worktype.RepairTypes, parseShop(t, cells{"categories": list}).RepairTypes, list)
	}
}

func TestCategoryAddsItsPurpose(t *testing.T) {
	parsed := parseShop(t, cells{"purposes": "oil_change", "categories": "engine, other"})

	assert.EqualValues(t, []worktype.Purpose{worktype.Repair, worktype.OilChange}, parsed.Purposes)
}

func TestLabelOfBothAPartAndARepairFollowsTheRowsPurposes(t *testing.T) {
	parsed := parseShop(t, cells{"purposes": "repair", "categories": "駆動系"})

	assert.Empty(t, parsed.PartCategories)
	assert.EqualValues(t, []worktype.Category{"drivetrain"}, parsed.RepairTypes)
}

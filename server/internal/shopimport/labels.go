package shopimport

import "machipit/server/internal/worktype"

// The labels are the app's and common alternatives. They are compared without punctuation and "and",
// so an API value such as tires_wheels also covers "Tires and wheels".

var purposeVocabulary = newVocabulary(map[worktype.Purpose][]string{
	worktype.PartsInstall: {"parts fitting", "fit my parts", "パーツ取付", "持込取付", "持込パーツ取付", "部品取付"},
	worktype.Repair:       {"repairs", "maintenance", "整備", "修理"},
	worktype.OilChange:    {"オイル交換"},
	worktype.Inspection:   {"vehicle inspection", "shaken", "車検"},
})

var categoryVocabulary = newVocabulary(map[worktype.Category][]string{
	worktype.CategoryOilChange:  {"オイル交換"},
	worktype.CategoryInspection: {"車検"},
	worktype.CategoryOther:      {"その他"},

	"tires_wheels":        {"tires", "wheels", "タイヤ", "ホイール"},
	"suspension":          {"サスペンション", "足回り"},
	"drive_system":        {"駆動系", "駆動系パーツ"},
	"intake_exhaust":      {"吸排気", "吸排気系", "吸排気パーツ"},
	"lights_blinkers":     {"ライト", "ウインカー", "ウィンカー"},
	"exterior_aero":       {"exterior and aero parts", "外装・エアロ", "外装・エアロパーツ", "エアロ"},
	"navigation_toll_tag": {"navigation or toll tag", "navigation", "toll tag", "ETC", "ナビ", "カーナビ"},

	"repainting":             {"塗装", "再塗装", "全塗装"},
	"scratch_dent":           {"scratches and dents", "scratch and dent repair", "キズ", "へこみ", "キズ・へこみ修理"},
	"glass_coating":          {"ガラスコーティング"},
	"undercarriage":          {"足回り", "足回り修理", "下回り"},
	"drivetrain":             {"駆動系", "駆動系修理"},
	"intake_exhaust_repair":  {"intake and exhaust", "吸排気", "吸排気系", "吸排気系修理"},
	"engine":                 {"エンジン", "エンジン修理"},
	"lights_blinkers_repair": {"light and blinker repair", "lights and blinkers", "ライト", "ウインカー", "ウィンカー", "ライト・ウインカー修理"},
	"sheet_metal":            {"sheet metal and exterior", "板金", "鈑金", "板金・外装", "板金・外装修理"},
	"electrical":             {"電装", "電装系", "電装系修理"},
})

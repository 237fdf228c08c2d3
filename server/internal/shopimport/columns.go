package shopimport

import "machipit/server/internal/csvtable"

var (
	nameColumn           = newRequiredColumn("name", "店舗名", "shop name", "store name", "店名", "店舗名称", "事業場名")
	addressColumn        = newRequiredColumn("address", "住所", "所在地")
	phoneColumn          = newRequiredColumn("phone", "電話番号", "phone number", "telephone", "tel", "電話")
	latColumn            = newRequiredColumn("lat", "緯度", "latitude")
	lngColumn            = newRequiredColumn("lng", "経度", "longitude", "lon")
	idColumn             = newOptionalColumn("id", "店舗ID", "shop id", "店舗コード", "店舗番号")
	purposesColumn       = newOptionalColumn("purposes", "サービス", "purpose", "services", "対応サービス", "目的", "用途")
	categoriesColumn     = newOptionalColumn("categories", "カテゴリ", "category", "カテゴリー")
	partCategoriesColumn = newOptionalColumn("part categories", "取付パーツ")
	repairTypesColumn    = newOptionalColumn("repair types", "修理内容")
	hoursColumn          = newOptionalColumn("hours", "営業時間", "opening hours", "business hours")
)

var columns = []*csvtable.Column{
	nameColumn, addressColumn, phoneColumn, latColumn, lngColumn,
	idColumn, purposesColumn, categoriesColumn, partCategoriesColumn, repairTypesColumn, hoursColumn,
}

func newRequiredColumn(headers ...string) *csvtable.Column {
	return &csvtable.Column{Headers: headers, IsRequired: true}
}

func newOptionalColumn(headers ...string) *csvtable.Column {
	return &csvtable.Column{Headers: headers}
}

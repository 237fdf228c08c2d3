package shopimport

import "machipit/server/internal/csvtable"

var (
	nameColumn           = csvtable.NewRequiredColumn("name", "店舗名", "shop name", "store name", "店名", "店舗名称", "事業場名")
	addressColumn        = csvtable.NewRequiredColumn("address", "住所", "所在地")
	phoneColumn          = csvtable.NewRequiredColumn("phone", "電話番号", "phone number", "telephone", "tel", "電話")
	latColumn            = csvtable.NewRequiredColumn("lat", "緯度", "latitude")
	lngColumn            = csvtable.NewRequiredColumn("lng", "経度", "longitude", "lon")
	idColumn             = csvtable.NewOptionalColumn("id", "店舗ID", "shop id", "店舗コード", "店舗番号")
	purposesColumn       = csvtable.NewOptionalColumn("purposes", "サービス", "purpose", "services", "対応サービス", "目的", "用途")
	categoriesColumn     = csvtable.NewOptionalColumn("categories", "カテゴリ", "category", "カテゴリー")
	partCategoriesColumn = csvtable.NewOptionalColumn("part categories", "取付パーツ")
	repairTypesColumn    = csvtable.NewOptionalColumn("repair types", "修理内容")
	hoursColumn          = csvtable.NewOptionalColumn("hours", "営業時間", "opening hours", "business hours")
)

var columns = []*csvtable.Column{
	nameColumn, addressColumn, phoneColumn, latColumn, lngColumn,
	idColumn, purposesColumn, categoriesColumn, partCategoriesColumn, repairTypesColumn, hoursColumn,
}

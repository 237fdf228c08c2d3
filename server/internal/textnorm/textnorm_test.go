package textnorm_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"machipit/server/internal/textnorm"
)

func TestFoldForSearchIgnoresWidthCaseSpacingAndKana(t *testing.T) {
	for input, expected := range map[string]string{
		"ＫＡＮＤＡ Motors": "kandamotors", "がれーじ": "ガレージ", "ｶﾞﾚｰｼﾞ": "ガレージ",
	} {
		assert.Equal(t, expected, textnorm.FoldForSearch(input), input)
	}
}

func TestNormalizeDigitsRemovesSeparators(t *testing.T) {
	for _, input := range []string{"〒１００ー０００１", "100-0001", " 100 0001 ", "100−0001", "100ｰ0001", "1,000,001"} {
		assert.Equal(t, "1000001", textnorm.NormalizeDigits(input), input)
	}
}

func TestNormalizePhoneKeepsTypedGroups(t *testing.T) {
	for _, input := range []string{"０３（１２３４）５６７８", "03 1234 5678", "+81 3-1234-5678", "+81 (0)3 1234 5678"} {
		phone, ok := textnorm.NormalizePhone(input)
		assert.True(t, ok, input)
		assert.Equal(t, "03-1234-5678", phone, input)
	}
}

func TestNormalizePhoneRejectsOtherText(t *testing.T) {
	for _, input := range []string{"", "1234", "312345678", "03-1234-567x"} {
		_, ok := textnorm.NormalizePhone(input)
		assert.False(t, ok, input)
	}
}

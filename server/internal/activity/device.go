package activity

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"github.com/muktihari/fit/profile/mesgdef"
	"github.com/muktihari/fit/profile/typedef"
	"golang.org/x/text/cases"
	"golang.org/x/text/language"
)

// brandNames holds the manufacturers whose name in the FIT profile is not their brand in title case.
var brandNames = map[typedef.Manufacturer]string{
	typedef.ManufacturerDevelopment:     "",
	typedef.ManufacturerDynastream:      "",
	typedef.ManufacturerIgpsport:        "iGPSPORT",
	typedef.ManufacturerMywhoosh:        "MyWhoosh",
	typedef.ManufacturerPolarElectro:    "Polar",
	typedef.ManufacturerSigmasport:      "Sigma",
	typedef.ManufacturerSrm:             "SRM",
	typedef.ManufacturerStagesCycling:   "Stages",
	typedef.ManufacturerTrainerRoad:     "TrainerRoad",
	typedef.ManufacturerVirtualtraining: "Rouvy",
	typedef.ManufacturerWahooFitness:    "Wahoo",
}

var (
	garminVariantPattern = regexp.MustCompile(
		`_(apac|asia|china|chn|emea|hebrew|japan|jpn|korea|kor|russia|sea|taiwan|twn|thai|ww|small|large)(_|$)`)
	garminModelNumberPattern = regexp.MustCompile(`^([a-z]{2,})(\d)`)
	garminModelSuffixPattern = regexp.MustCompile(`\d[A-Za-z]{1,2}\b|\b(Hr|Gps|Gpsmap|Lte|Mtb|Marq)\b`)

	// creatorSuffixPattern matches what apps append to their name, as in "komoot - https://www.komoot.de".
	creatorSuffixPattern = regexp.MustCompile(`(?i)[\s\-(,]+(https?://|www\.).*| with barometer`)
	urlPattern           = regexp.MustCompile(`^https?://(?:www\.)?([^/\s]+).*`)
)

// formatFITDevice returns a name such as "Garmin Edge 540", or as much of it as the file states.
func formatFITDevice(fileID *mesgdef.FileId, deviceProductName string) string {
	brand, hasBrandName := brandNames[fileID.Manufacturer]
	if !hasBrandName && slices.Contains(typedef.ListManufacturer(), fileID.Manufacturer) {
		brand = formatProfileName(fileID.Manufacturer.String())
	}
	product := cmp.Or(fileID.ProductName, deviceProductName)
	if garminProduct := typedef.GarminProduct(fileID.Product); fileID.Manufacturer == typedef.ManufacturerGarmin &&
		slices.Contains(typedef.ListGarminProduct(), garminProduct) {
		product = formatGarminProduct(garminProduct)
	}
	if strings.HasPrefix(strings.ToLower(product), strings.ToLower(brand)) {
		return product
	}
	return brand + " " + product
}

// formatGarminProduct turns a profile name such as "fr920xt_japan" into "Forerunner 920XT".
func formatGarminProduct(product typedef.GarminProduct) string {
	name := strings.Replace(strings.ToLower(product.String()), "vivo_", "vivo", 1)
	name = strings.Replace(name, "venusq", "venu_sq", 1)
	name = garminVariantPattern.ReplaceAllString(name, "$2")
	name = garminModelNumberPattern.ReplaceAllString(name, "${1}_$2")
	if model, isForerunner := strings.CutPrefix(name, "fr_"); isForerunner {
		name = "forerunner_" + model
	}
	return garminModelSuffixPattern.ReplaceAllStringFunc(formatProfileName(name), strings.ToUpper)
}

func formatProfileName(name string) string {
	return cases.Title(language.English).String(strings.ReplaceAll(name, "_", " "))
}

// formatCreator returns the name of the app or device in a GPX or TCX creator.
func formatCreator(creator string) string {
	name := creatorSuffixPattern.ReplaceAllString(NormalizeName(creator), "")
	return strings.Replace(urlPattern.ReplaceAllString(name, "$1"), "StravaGPX", "Strava", 1)
}

package httpapi

import (
	"maps"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/go-cmp/cmp"

	"spokeland/internal/apperror"
	"spokeland/internal/httpapi/api"
)

func loadSpecification(t *testing.T) *openapi3.T {
	t.Helper()
	specification, err := api.GetSpec()
	if err != nil {
		t.Fatal(err)
	}
	return specification
}

func TestEveryDocumentedErrorCodeHasAStatus(t *testing.T) {
	var expected []apperror.Code
	for _, value := range loadSpecification(t).Components.Schemas["ErrorCode"].Value.Enum {
		expected = append(expected, apperror.Code(value.(string)))
	}
	slices.Sort(expected)

	if diff := cmp.Diff(expected, slices.Sorted(maps.Keys(statusCodes))); diff != "" {
		t.Errorf("mismatch (-expected +actual):\n%s", diff)
	}
}

func TestPublicRoutesAreThoseDocumentedAsPublic(t *testing.T) {
	for path, item := range loadSpecification(t).Paths.Map() {
		for method, operation := range item.Operations() {
			expected := operation.Security != nil && len(*operation.Security) == 0
			if actual := routePolicies[method+" "+path].access == publicAccess; actual != expected {
				t.Errorf("%s %s: expected public %t, actual %t", method, path, expected, actual)
			}
		}
	}
}

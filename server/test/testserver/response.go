package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/api"
)

// Response is a recorded HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t *testing.T
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[Body any](response Response) Body {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, string(response.Body))
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireStatus stops the test unless the response has the expected status.
func (r Response) RequireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, string(r.Body))
}

// RequireProblem stops the test unless the response is a translated problem with this status and code.
func (r Response) RequireProblem(status int, code string) api.Problem {
	r.t.Helper()
	r.RequireStatus(status)
	var problem api.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &problem))
	require.Equal(r.t, code, problem.Code)
	require.NotContains(r.t, problem.Detail, "error.", "the code has no locale message")
	return problem
}

// RequireFieldError stops the test unless the response is a 400 that reports code for field.
func (r Response) RequireFieldError(field, code string) {
	r.t.Helper()
	problem := r.RequireProblem(http.StatusBadRequest, "invalid_request")
	require.NotNil(r.t, problem.Errors, string(r.Body))
	codeByField := map[string]string{}
	for _, fieldError := range *problem.Errors {
		codeByField[fieldError.Field] = fieldError.Code
	}
	require.Equal(r.t, code, codeByField[field], string(r.Body))
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

func (r Response) assertMatchesContract(request *http.Request) {
	r.t.Helper()
	router, err := loadContractRouter()
	require.NoError(r.t, err)
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		return // The contract says nothing about an unknown route.
	}
	assert.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
		Options:                &openapi3filter.Options{ExcludeResponseBody: r.Header.Get("Content-Type") == "image/jpeg"},
	}))
}

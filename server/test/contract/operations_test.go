// Package contract_test sends generated requests to every operation of the OpenAPI document.
// A new operation fails these tests until valid_requests_test.go has a request for it.
package contract_test

import (
	"cmp"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"machipit/server/api"
	"machipit/server/test/testserver"
)

type operation struct {
	*openapi3.Operation
	method, path string
}

var loadOperationsByID = sync.OnceValue(func() map[string]operation {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		panic(err)
	}
	operations := map[string]operation{}
	for path, item := range document.Paths.Map() {
		for method, definition := range item.Operations() {
			operations[definition.OperationID] = operation{definition, method, path}
		}
	}
	return operations
})

func (o operation) requiresSession() bool {
	isAnonymous := func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 }
	return o.Security != nil && !slices.ContainsFunc(*o.Security, isAnonymous)
}

// request is one call of an operation. parameters holds its path, query and header values by name.
type request struct {
	operation
	sender      testserver.Client
	parameters  testserver.Object
	body        any
	contentType string // JSON if empty.
	access      access
	// acceptsUnknownID marks a search filter, an upsert or an idempotent deletion, where a missing row is no error.
	acceptsUnknownID bool
	// hasCountLimit marks a request that one sender can repeat, but not indefinitely.
	hasCountLimit bool
}

func (r request) send() testserver.Response {
	return r.sendAs(r.sender)
}

func (r request) sendAs(client testserver.Client) testserver.Response {
	path, query := r.path, url.Values{}
	for _, parameter := range r.Parameters {
		name := parameter.Value.Name
		value, isSupplied := r.parameters[name]
		if !isSupplied {
			continue
		}
		switch text := fmt.Sprint(value); parameter.Value.In {
		case openapi3.ParameterInPath:
			path = strings.Replace(path, "{"+name+"}", url.PathEscape(text), 1)
		case openapi3.ParameterInHeader:
			client = client.WithHeader(name, text)
		default:
			query.Set(name, text)
		}
	}
	return client.WithHeader("Content-Type", cmp.Or(r.contentType, "application/json")).Send(r.method, path+"?"+query.Encode(), r.body)
}

func TestEveryOperationHasAValidRequest(t *testing.T) {
	t.Parallel()
	names := slices.Collect(maps.Keys(newScenario(newServer(t)).requests))

	for operationID := range loadOperationsByID() {
		assert.Contains(t, names, operationID)
	}
}

func TestEveryValidRequestSucceeds(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	for name := range newScenario(server).requests {
		response := newScenario(server).requests[name].send()

		assert.Less(t, response.Status, http.StatusMultipleChoices, "%s: %s", name, response.Body)
	}
}

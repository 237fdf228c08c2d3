package contract_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// firstItem is the path segment of an array's first item.
const firstItem = "0"

// input is a parameter, a JSON body or a value nested in that body.
type input struct {
	*openapi3.Schema
	isParameter bool
	path        []string
}

// mutation replaces one input of a valid request.
type mutation struct {
	input input
	value any
}

func (m mutation) String() string {
	return fmt.Sprintf("%q = %.60q", strings.Join(m.input.path, "."), fmt.Sprint(m.value))
}

// listMutations pairs each input of the operation with each value that listValues returns for it.
func (o operation) listMutations(listValues func(input) []any) []mutation {
	var inputs []input
	for _, parameter := range o.Parameters {
		inputs = append(inputs, input{parameter.Value.Schema.Value, true, []string{parameter.Value.Name}})
	}
	if o.RequestBody != nil {
		if content := o.RequestBody.Value.Content.Get("application/json"); content != nil {
			inputs = append(inputs, listBodyInputs(content.Schema.Value, nil)...)
		}
	}

	var mutations []mutation
	for _, target := range inputs {
		for _, value := range listValues(target) {
			mutations = append(mutations, mutation{target, value})
		}
	}
	return mutations
}

func listBodyInputs(schema *openapi3.Schema, path []string) []input {
	inputs := []input{{Schema: schema, path: path}}
	for name, property := range schema.Properties {
		inputs = append(inputs, listBodyInputs(property.Value, append(slices.Clone(path), name))...)
	}
	if schema.Items != nil {
		inputs = append(inputs, listBodyInputs(schema.Items.Value, append(slices.Clone(path), firstItem))...)
	}
	return inputs
}

func (r request) applyMutation(change mutation) request {
	if change.input.isParameter {
		parameters := object{}
		maps.Copy(parameters, r.parameters)
		parameters[change.input.path[0]] = change.value
		r.parameters = parameters
	} else {
		r.body = replaceValue(cloneAsJSON(r.body), change.input.path, change.value)
	}
	return r
}

func replaceValue(node any, path []string, value any) any {
	if len(path) == 0 {
		return value
	}
	if path[0] != firstItem {
		fields := node.(object)
		fields[path[0]] = replaceValue(fields[path[0]], path[1:], value)
		return fields
	}
	items, _ := node.([]any)
	if len(items) == 0 {
		items = []any{object{}}
	}
	items[0] = replaceValue(items[0], path[1:], value)
	return items
}

func cloneAsJSON(value any) (clone any) {
	if err := json.Unmarshal(encodeJSON(value), &clone); err != nil {
		panic(err)
	}
	return clone
}

func encodeJSON(value any) []byte {
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return encoded
}

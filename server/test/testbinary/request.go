package testbinary

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
)

// Request is an API call. Body is sent as JSON unless it is nil.
type Request struct {
	Method         string
	Path           string
	Token          string
	IdempotencyKey string
	Body           any
}

// Response is the answer to a Request. If none arrived, Status is 0 and Body holds the error.
type Response struct {
	Status int
	Body   string
}

// Send calls the server over HTTP. It is safe for concurrent use.
func (p *Process) Send(request Request) Response {
	response, err := p.sendRequest(request)
	if err != nil {
		return Response{Body: err.Error()}
	}
	return response
}

func (p *Process) sendRequest(request Request) (Response, error) {
	var content bytes.Buffer
	if request.Body != nil {
		if err := json.NewEncoder(&content).Encode(request.Body); err != nil {
			return Response{}, err
		}
	}
	httpRequest, err := http.NewRequestWithContext(p.t.Context(), request.Method, p.URL+request.Path, &content)
	if err != nil {
		return Response{}, err
	}
	httpRequest.Header.Set("Content-Type", "application/json")
	if request.Token != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+request.Token)
	}
	if request.IdempotencyKey != "" {
		httpRequest.Header.Set("Idempotency-Key", request.IdempotencyKey)
	}

	httpResponse, err := http.DefaultClient.Do(httpRequest)
	if err != nil {
		return Response{}, err
	}
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	return Response{Status: httpResponse.StatusCode, Body: string(body)}, err
}

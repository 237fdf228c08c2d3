package testbinary

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
)

// Request is an API call. A []byte Body is sent as a file, and any other but nil as JSON.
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
	content, contentType, err := encodeBody(request.Body)
	if err != nil {
		return Response{}, err
	}
	httpRequest, err := http.NewRequestWithContext(p.t.Context(), request.Method, p.baseURL+request.Path, bytes.NewReader(content))
	if err != nil {
		return Response{}, err
	}
	httpRequest.Header.Set("Content-Type", contentType)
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

func encodeBody(body any) (content []byte, contentType string, err error) {
	if file, isFile := body.([]byte); isFile || body == nil {
		return file, "application/octet-stream", nil
	}
	content, err = json.Marshal(body)
	return content, "application/json", err
}

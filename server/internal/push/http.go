package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"
)

const (
	requestTimeout   = 10 * time.Second
	maxResponseBytes = 64 << 10
)

// MaxConcurrentSends is how many pushes one instance has in flight for each platform.
const MaxConcurrentSends = 100

type response struct {
	status int
	header http.Header
	body   []byte
}

func newHTTPClient() *http.Client {
	return &http.Client{
		Timeout: requestTimeout,
		Transport: &http.Transport{
			Proxy:               http.ProxyFromEnvironment,
			ForceAttemptHTTP2:   true,
			TLSHandshakeTimeout: requestTimeout,
			MaxIdleConnsPerHost: MaxConcurrentSends,
			IdleConnTimeout:     time.Hour,
			// Without pings, every request would time out on a connection that was silently dropped.
			HTTP2: &http.HTTP2Config{SendPingTimeout: time.Minute},
		},
	}
}

func postJSON(ctx context.Context, client *http.Client, endpoint string, header http.Header, payload any) (response, error) {
	content, err := json.Marshal(payload)
	if err != nil {
		return response{}, fmt.Errorf("encode payload: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, bytes.NewReader(content))
	if err != nil {
		return response{}, removeURL(err)
	}
	request.Header = header
	request.Header.Set("Content-Type", "application/json")

	received, err := client.Do(request)
	if err != nil {
		return response{}, removeURL(err)
	}
	defer received.Body.Close()
	body, err := io.ReadAll(io.LimitReader(received.Body, maxResponseBytes))
	return response{status: received.StatusCode, header: received.Header, body: body}, err
}

// removeURL keeps the device token, which is part of an APNs URL, out of logs and job rows.
func removeURL(err error) error {
	if failure, ok := errors.AsType[*url.Error](err); ok {
		return failure.Err
	}
	return err
}

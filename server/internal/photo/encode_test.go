package photo

import (
	"bytes"
	"context"
	"io"
	"testing"
	"testing/iotest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/test/testimage"
)

func TestUploadThatTimesOutBehindAnotherDecodeIsRefusedAsBusy(t *testing.T) {
	require.True(t, decodeLock.TryAcquire(1))
	defer decodeLock.Release(1)
	ctx, cancel := context.WithTimeout(t.Context(), 10*time.Millisecond)
	defer cancel()

	_, err := new(Service).Store(ctx, nil, bytes.NewReader(testimage.CreateBlankPNG(t, 8, 8)))

	assert.Equal(t, errBusy, err)
}

func TestFileOverTheByteLimitIsRefused(t *testing.T) {
	_, err := encodeVariants(t.Context(), bytes.NewReader(make([]byte, maxByteCount+1)))

	assert.Equal(t, errTooLarge, err)
}

func TestPhotoOfOneRowOrColumnGivesReadableFiles(t *testing.T) {
	for _, content := range [][]byte{testimage.CreateBlankPNG(t, 5000, 1), testimage.CreateBlankPNG(t, 1, 5000)} {
		files, err := encodeVariants(t.Context(), bytes.NewReader(content))

		require.NoError(t, err)
		for _, variant := range variants {
			_, err := readUpload(bytes.NewReader(files[variant]))
			assert.NoError(t, err, variant)
		}
	}
}

func TestInterruptedUploadIsUnreadable(t *testing.T) {
	_, err := encodeVariants(t.Context(), iotest.ErrReader(io.ErrUnexpectedEOF))

	assert.ErrorIs(t, err, errUnreadable)
}

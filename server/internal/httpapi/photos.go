package httpapi

import (
	"context"

	"gocloud.dev/blob"

	"machipit/server/api"
	"machipit/server/internal/photo"
)

func (h *Handler) UploadPhoto(ctx context.Context, request api.UploadPhotoRequestObject) (api.UploadPhotoResponseObject, error) {
	shopID, err := getStaffShopID(ctx)
	if err != nil {
		return nil, err
	}
	stored, err := h.Photos.Store(ctx, &shopID, request.Body)
	if err != nil {
		return nil, err
	}
	return api.UploadPhoto201JSONResponse{URL: toPhotoURL(stored.ID), ThumbnailURL: toThumbnailURL(stored.ID)}, nil
}

func (h *Handler) GetPhoto(ctx context.Context, request api.GetPhotoRequestObject) (api.GetPhotoResponseObject, error) {
	file, err := h.Photos.Open(ctx, request.ID, photo.Full)
	if err != nil {
		return nil, err
	}
	return api.GetPhoto200ImageJpegResponse{JpegImageJpegResponse: toJPEGResponse(file)}, nil
}

func (h *Handler) GetPhotoThumbnail(ctx context.Context, request api.GetPhotoThumbnailRequestObject) (api.GetPhotoThumbnailResponseObject, error) {
	file, err := h.Photos.Open(ctx, request.ID, photo.Thumbnail)
	if err != nil {
		return nil, err
	}
	return api.GetPhotoThumbnail200ImageJpegResponse{JpegImageJpegResponse: toJPEGResponse(file)}, nil
}

// toJPEGResponse passes file to the generated response writer, which closes it.
func toJPEGResponse(file *blob.Reader) api.JpegImageJpegResponse {
	return api.JpegImageJpegResponse{
		Body:          file,
		ContentLength: file.Size(),
		Headers:       api.JpegResponseHeaders{CacheControl: immutableCacheControl},
	}
}

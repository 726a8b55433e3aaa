"""Random views of an example that hide its aspect ratio, orientation, distance and resolution."""

from dataclasses import replace

import cv2
import numpy as np
import tensorflow as tf
from numpy.typing import NDArray

from training.tire.examples import Category, Example
from training.tire.normalization import PHOTO_SIZE_PX, downsample_photos, normalize_contrast

Photo = NDArray[np.uint8]

MAX_PADDING_VALUE = 12


@tf.function
def prepare_image(photo: tf.Tensor, is_normalized: bool) -> tf.Tensor:
    """Convert a 448 px uint8 `photo` to the 224 px image in [0, 1] that the network sees."""
    images = downsample_photos(tf.cast(photo, tf.float32)[None, ..., None] / 255)
    return (images if is_normalized else normalize_contrast(images))[0, ..., 0]


def remove_padding(photo: Photo) -> Photo:
    """Remove the black bars that pad a normalized `photo` to a square."""
    rows = np.flatnonzero(photo.mean(axis=1) > MAX_PADDING_VALUE)
    columns = np.flatnonzero(photo.mean(axis=0) > MAX_PADDING_VALUE)
    return photo[rows[0] : rows[-1] + 1, columns[0] : columns[-1] + 1]


def crop_random_square(rng: np.random.Generator, photo: Photo, min_fraction: float) -> Photo:
    """Return a slightly rotated square of at least `min_fraction` of the shorter side."""
    scale = PHOTO_SIZE_PX / (min(photo.shape) * rng.uniform(min_fraction, 1))
    resized = cv2.resize(photo, None, fx=scale, fy=scale, interpolation=cv2.INTER_CUBIC)
    margins_px = np.array(resized.shape[::-1]) - PHOTO_SIZE_PX
    # A beta distribution favors the center, which the label describes best.
    origin_px = margins_px * rng.beta(2.5, 2.5, 2)
    matrix = cv2.getRotationMatrix2D(origin_px + PHOTO_SIZE_PX / 2, rng.normal(0, 4), 1)
    matrix[:, 2] -= origin_px
    size = (PHOTO_SIZE_PX, PHOTO_SIZE_PX)
    return cv2.warpAffine(resized, matrix, size, borderMode=cv2.BORDER_REFLECT)


def reduce_resolution(rng: np.random.Generator, photo: Photo) -> Photo:
    """Shrink and compress `photo` as far as the raw tread photos, of which most are 135 px wide."""
    scale = min(1.0, rng.uniform(125, 230) / min(photo.shape))
    resized = cv2.resize(photo, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    _, jpeg = cv2.imencode(".jpg", resized, [cv2.IMWRITE_JPEG_QUALITY, int(rng.integers(80, 100))])
    return cv2.imdecode(jpeg, cv2.IMREAD_GRAYSCALE)


def apply_random_blur(rng: np.random.Generator, photo: Photo) -> Photo:
    """Return the 448 px `photo` out of focus or with motion blur."""
    if rng.random() < 0.6:
        return cv2.GaussianBlur(photo, (0, 0), 2.8 + rng.exponential(2.5))
    length_px = int(rng.integers(14, 40))
    line = np.zeros((length_px, length_px), np.float32)
    line[length_px // 2] = 1
    rotation = cv2.getRotationMatrix2D((length_px / 2, length_px / 2), rng.uniform(0, 180), 1)
    kernel = cv2.warpAffine(line, rotation, line.shape)
    return cv2.filter2D(photo, -1, kernel / kernel.sum())


def crop_example(rng: np.random.Generator, example: Example) -> Photo:
    """Return a 448 px crop for which the labels of `example` still hold."""
    photo = example.photo
    if example.category == Category.NORMALIZED_TREAD:
        if rng.random() < 0.5:
            return crop_random_square(rng, photo, 0.88)
        return crop_random_square(rng, remove_padding(photo), 0.65)
    if example.category == Category.BLURRED_TREAD:
        return apply_random_blur(rng, crop_random_square(rng, remove_padding(photo), 0.8))
    is_rendered = example.category == Category.RENDERED_TREAD
    if rng.random() < (0.15 if is_rendered else 0.4):
        photo = reduce_resolution(rng, photo)
    if example.category == Category.OTHER_SURFACE:
        return crop_random_square(rng, photo, 0.4)
    return crop_random_square(rng, photo, 0.9 if is_rendered else 0.8)


def create_view(rng: np.random.Generator, example: Example) -> Example:
    """Return `example` with a randomly cropped, flipped and normalized 224 px photo."""
    is_normalized = example.category == Category.NORMALIZED_TREAD
    image = prepare_image(crop_example(rng, example), is_normalized).numpy()
    zone_offsets_mm = example.zone_offsets_mm
    if rng.random() < 0.5:
        image, zone_offsets_mm = image[:, ::-1], zone_offsets_mm[::-1]
    if rng.random() < 0.5:
        image = image[::-1]
    if rng.random() < (0.15 if example.category == Category.RENDERED_TREAD else 0.5):
        image, zone_offsets_mm = image.T, (0.0, 0.0, 0.0)
    image = 0.5 + (image - 0.5) * rng.lognormal(0, 0.12) + rng.normal(0, 0.02)
    photo = np.rint(np.clip(image, 0, 1) * 255).astype(np.uint8)
    return replace(example, photo=photo, zone_offsets_mm=zone_offsets_mm)

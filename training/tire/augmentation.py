"""Random views of an example that hide its aspect ratio, orientation, distance and resolution."""

from dataclasses import dataclass, replace

import cv2
import numpy as np
import tensorflow as tf
from numpy.typing import NDArray

from training.tire.examples import Category, Example
from training.tire.normalization import PHOTO_SIZE_PX, downsample_photos, normalize_contrast

Photo = NDArray[np.uint8]

MAX_PADDING_VALUE = 12
BLUR_PROBABILITY = 0.06
UNIT_CORNERS = np.array([[0, 0], [1, 0], [1, 1], [0, 1]], np.float32)


@dataclass(frozen=True)
class Viewpoint:
    """A distribution of views. Lengths are fractions of the photo's shorter side."""

    side_fraction_range: tuple[float, float]
    roll_deviation_deg: float = 4.0
    # Moving the view's corners independently imitates an oblique camera.
    corner_deviation: float = 0.0


ORIGINAL_VIEWPOINT = Viewpoint((0.88, 1.0))
SURFACE_VIEWPOINT = Viewpoint((0.4, 1.0), roll_deviation_deg=15)
ZONE_PRESERVING_VIEWPOINT = Viewpoint((0.88, 1.0), roll_deviation_deg=7, corner_deviation=0.04)
CLOSE_VIEWPOINT = Viewpoint((0.5, 0.85))
WIDE_VIEWPOINT = Viewpoint((1.0, 1.35))
OBLIQUE_VIEWPOINT = Viewpoint((0.75, 1.05), roll_deviation_deg=22, corner_deviation=0.08)
TIRE_VIEWPOINTS = (ORIGINAL_VIEWPOINT, CLOSE_VIEWPOINT, WIDE_VIEWPOINT, OBLIQUE_VIEWPOINT)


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


def warp_random_square(rng: np.random.Generator, photo: Photo, viewpoint: Viewpoint) -> Photo:
    """Return a random 448 px view of `photo`, which is mirrored beyond its borders."""
    side_fraction = np.exp(rng.uniform(*np.log(viewpoint.side_fraction_range)))
    scale = PHOTO_SIZE_PX / (min(photo.shape) * side_fraction)
    resized = cv2.resize(photo, None, fx=scale, fy=scale, interpolation=cv2.INTER_CUBIC)
    margins_px = np.array(resized.shape[::-1]) - PHOTO_SIZE_PX
    # A beta distribution favors the center, which the label describes best.
    center_px = margins_px * rng.beta(2.5, 2.5, 2) + PHOTO_SIZE_PX / 2
    roll_deg = rng.normal(0, viewpoint.roll_deviation_deg)
    rotation = cv2.getRotationMatrix2D((0, 0), roll_deg, 1)[:, :2]
    corner_noise = rng.normal(0, viewpoint.corner_deviation, UNIT_CORNERS.shape)
    source_corners = center_px + PHOTO_SIZE_PX * (UNIT_CORNERS - 0.5 + corner_noise) @ rotation
    matrix = cv2.getPerspectiveTransform(
        source_corners.astype(np.float32), PHOTO_SIZE_PX * UNIT_CORNERS
    )
    size = (PHOTO_SIZE_PX, PHOTO_SIZE_PX)
    return cv2.warpPerspective(resized, matrix, size, borderMode=cv2.BORDER_REFLECT)


def reduce_resolution(rng: np.random.Generator, photo: Photo) -> Photo:
    """Shrink and compress `photo` as far as the raw tread photos, of which most are 135 px wide."""
    scale = min(1.0, rng.uniform(125, 230) / min(photo.shape))
    resized = cv2.resize(photo, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    _, jpeg = cv2.imencode(".jpg", resized, [cv2.IMWRITE_JPEG_QUALITY, int(rng.integers(80, 100))])
    return cv2.imdecode(jpeg, cv2.IMREAD_GRAYSCALE)


def apply_random_blur(rng: np.random.Generator, photo: Photo) -> Photo:
    """Return the 448 px `photo` out of focus or with motion blur."""
    if rng.random() < 0.6:
        return cv2.GaussianBlur(photo, (0, 0), 1.8 + rng.exponential(2.5))
    length_px = int(rng.integers(10, 40))
    line = np.zeros((length_px, length_px), np.float32)
    line[length_px // 2] = 1
    rotation = cv2.getRotationMatrix2D((length_px / 2, length_px / 2), rng.uniform(0, 180), 1)
    kernel = cv2.warpAffine(line, rotation, line.shape)
    return cv2.filter2D(photo, -1, kernel / kernel.sum())


def crop_example(rng: np.random.Generator, example: Example) -> Photo:
    """Return a 448 px view for which the labels of `example` still hold."""
    photo = example.photo
    if example.category == Category.RENDERED_TREAD:
        photo = reduce_resolution(rng, photo) if rng.random() < 0.15 else photo
        return warp_random_square(rng, photo, ZONE_PRESERVING_VIEWPOINT)
    if example.category == Category.NORMALIZED_TREAD:
        if rng.random() < 0.35 and not example.is_blurred:
            return warp_random_square(rng, photo, ORIGINAL_VIEWPOINT)
        photo = remove_padding(photo)
    elif rng.random() < 0.4:
        photo = reduce_resolution(rng, photo)
    if example.category == Category.OTHER_SURFACE:
        return warp_random_square(rng, photo, SURFACE_VIEWPOINT)
    return warp_random_square(rng, photo, TIRE_VIEWPOINTS[rng.integers(len(TIRE_VIEWPOINTS))])


def create_view(rng: np.random.Generator, example: Example) -> Example:
    """Return `example` with a randomly cropped, flipped and normalized 224 px photo."""
    example = replace(example, is_blurred=rng.random() < BLUR_PROBABILITY)
    photo = crop_example(rng, example)
    if example.is_blurred:
        photo = apply_random_blur(rng, photo)
    # The graph normalizes a photo after the camera has blurred it.
    is_normalized = example.category == Category.NORMALIZED_TREAD and not example.is_blurred
    image = prepare_image(photo, is_normalized).numpy()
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

"""Augmented views of the examples, stored as the frozen stem's features."""

from collections.abc import Iterable
from typing import NamedTuple

import keras
import numpy as np
from numpy.typing import NDArray

from training.tire.augmentation import create_view
from training.tire.examples import Category, Example
from training.tire.features import extract_features

VIEW_COUNT_BY_CATEGORY = {
    Category.NORMALIZED_TREAD: 14,
    Category.RAW_TREAD: 5,
    Category.RENDERED_TREAD: 2,
    Category.SIDEWALL: 4,
    Category.OTHER_SURFACE: 1,
    Category.HARD_NEGATIVE: 2,
    Category.WEB_TREAD: 20,
}


class Views(NamedTuple):
    """Parallel arrays with one entry per view."""

    features: NDArray[np.float16]
    categories: NDArray[np.int64]
    folds: NDArray[np.int64]
    depth_ranges_mm: NDArray[np.float32]
    zone_offsets_mm: NDArray[np.float32]
    is_low_reading: NDArray[np.bool_]
    is_blurred: NDArray[np.bool_]


def create_views(rng: np.random.Generator, examples: Iterable[Example], stem: keras.Model) -> Views:
    """Augment each of `examples` as often as `VIEW_COUNT_BY_CATEGORY` says."""
    views = [
        create_view(rng, example)
        for example in examples
        for _ in range(VIEW_COUNT_BY_CATEGORY[example.category])
    ]
    return Views(
        features=extract_features(
            stem, (view.photo[..., None] / np.float32(255) for view in views)
        ),
        categories=np.array([view.category for view in views]),
        folds=np.array([view.fold for view in views]),
        depth_ranges_mm=np.array([view.depth_range_mm for view in views], np.float32),
        zone_offsets_mm=np.array([view.zone_offsets_mm for view in views], np.float32),
        is_low_reading=np.array([view.is_low_reading for view in views]),
        is_blurred=np.array([view.is_blurred for view in views]),
    )

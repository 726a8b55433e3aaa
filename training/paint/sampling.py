"""Draws the mixture of real, simulated and undamaged training examples."""

from dataclasses import replace

import numpy as np
from numpy.random import Generator

from training.paint.augmentation import (
    add_caption,
    crop_photo,
    draw_log_uniform,
    vary_color,
    vary_quality,
)
from training.paint.compositing import DEFECTS, composite_defect
from training.paint.dataset import DAMAGE_KINDS, NON_CAR_SOURCE, Photo
from training.paint.reflections import add_reflection
from training.paint.schedule import Stage

DAMAGED_SHARE = 0.78
DAMAGED_DEFECT_PROBABILITY = 0.04
CLOSE_UP_DEFECT_PROBABILITY = 0.5
DAMAGED_REFLECTION_PROBABILITY = 0.06
CLOSE_UP_REFLECTION_PROBABILITY = 0.35
CAPTION_PROBABILITY = 0.08
MIN_VISIBLE_SIDE = 24
# All photos of this source show one gray test panel.
MACRO_SOURCE = "paint_panel"


def get_sampling_weight(photo: Photo) -> float:
    """Favors undamaged close-ups and visible damage over repetitive photos and specks."""
    if photo.source == MACRO_SOURCE:
        return 0.1 if photo.damages else 0.5
    if not photo.damages:
        return 3.0 if photo.is_close_up_crop else 1.0
    has_visible_damage = any(
        damage.kind in DAMAGE_KINDS and max(damage.box[2:] - damage.box[:2]) >= MIN_VISIBLE_SIDE
        for damage in photo.damages
    )
    return 1.0 if has_visible_damage else 0.3


def choose_photo(photos: list[Photo], weights: np.ndarray, rng: Generator) -> Photo:
    return photos[rng.choice(len(photos), p=weights / weights.sum())]


def crop_close_up(photo: Photo, size: int, rng: Generator) -> Photo:
    """Crops an undamaged photo to the framing that photos of damage have."""
    if photo.is_close_up_crop or photo.source == MACRO_SOURCE:
        return crop_photo(photo, rng.random(2), draw_log_uniform(rng, 0.4, 1.05), size, rng)
    body_point = rng.uniform((0.2, 0.38), (0.8, 0.68))
    return crop_photo(photo, body_point, draw_log_uniform(rng, 0.2, 0.5), size, rng)


def add_random_reflection(photo: Photo, probability: float, rng: Generator) -> Photo:
    if rng.random() >= probability:
        return photo
    return replace(photo, pixels=add_reflection(photo.pixels, rng))


def add_random_defect(photo: Photo, probability: float, rng: Generator) -> Photo:
    if rng.random() >= probability:
        return photo
    # Fading is drawn most often because it fits the fewest panels.
    name = rng.choice(["scratch", "chips", "fading", "peeling"], p=[0.2, 0.3, 0.3, 0.2])
    return composite_defect(photo, DEFECTS[name], rng) or photo


class ExampleSampler:
    """Draws augmented squares from `photos`."""

    def __init__(self, photos: list[Photo]) -> None:
        self.photos = photos
        weights = np.array([get_sampling_weight(photo) for photo in photos])
        is_damaged = np.array([bool(photo.damages) for photo in photos])
        is_car = np.array([photo.source != NON_CAR_SOURCE for photo in photos])
        self.damaged_weights = weights * is_damaged
        self.undamaged_weights = weights * (is_car & ~is_damaged)

    def draw_example(self, stage: Stage, rng: Generator) -> Photo:
        photo = (
            self.draw_damaged(stage, rng)
            if rng.random() < DAMAGED_SHARE
            else self.draw_undamaged(stage.crop_size, rng)
        )
        may_show_rust = any(damage.kind == "aging" for damage in photo.damages)
        pixels = vary_color(photo.pixels, rng, keeps_hue=may_show_rust)
        if rng.random() < CAPTION_PROBABILITY:
            add_caption(pixels, rng)
        return replace(photo, pixels=vary_quality(pixels, rng))

    def draw_damaged(self, stage: Stage, rng: Generator) -> Photo:
        photo = choose_photo(self.photos, self.damaged_weights, rng)
        box = photo.damages[rng.integers(len(photo.damages))].box
        extent = draw_log_uniform(rng, *stage.extent_range)
        box_fraction = max((box[2:] - box[:2]) / photo.pixels.shape[1::-1])
        box_side = box_fraction * stage.crop_size / extent
        if box_side < stage.min_box_side:
            extent = max(extent * box_side / stage.min_box_side, rng.uniform(0.4, 0.6))
        box_center = (box[:2] + box[2:]) / 2 / photo.pixels.shape[1::-1]
        center = box_center + rng.uniform(-0.35, 0.35, 2) * extent
        photo = crop_photo(photo, center, extent, stage.crop_size, rng)
        photo = add_random_defect(photo, DAMAGED_DEFECT_PROBABILITY, rng)
        return add_random_reflection(photo, DAMAGED_REFLECTION_PROBABILITY, rng)

    def draw_undamaged(self, size: int, rng: Generator) -> Photo:
        photo = choose_photo(self.photos, self.undamaged_weights, rng)
        if rng.random() < 0.3:
            return crop_photo(photo, rng.random(2), draw_log_uniform(rng, 0.5, 1.2), size, rng)
        photo = crop_close_up(photo, size, rng)
        photo = add_random_defect(photo, CLOSE_UP_DEFECT_PROBABILITY, rng)
        return add_random_reflection(photo, CLOSE_UP_REFLECTION_PROBABILITY, rng)

"""Simulated paint defects.

Each `draw_*` function paints into a float RGB patch in place and returns the defect's opacity.
"""

from collections.abc import Callable

import cv2
import numpy as np
from numpy.random import Generator

from training.paint.augmentation import LUMA_WEIGHTS
from training.paint.textures import blend_layer, draw_curve, generate_blob, generate_noise

DrawDefect = Callable[[np.ndarray, Generator], np.ndarray]

# The order of `DEPTH_CLASSES` in src/domain/paint/paint.ts.
DEPTH_CLASSES = ("clear-coat", "base-coat", "primer/metal")
LIGHT_PAINT_LUMA = 150
RUST_COLOR = np.array([125, 68, 36], np.float32)


def measure_luma(patch: np.ndarray) -> float:
    return float(patch.mean(axis=(0, 1)) @ LUMA_WEIGHTS)


def choose_substrate_color(patch: np.ndarray, rng: Generator) -> np.ndarray:
    """Returns a gray of primer, metal or plastic that contrasts with the paint in `patch`."""
    luma = measure_luma(patch)
    is_darker = luma > LIGHT_PAINT_LUMA or (luma > 100 and rng.random() < 0.5)
    level = luma * rng.uniform(0.12, 0.5) if is_darker else min(luma + rng.uniform(80, 170), 245)
    return level + rng.normal(0, 3, 3)


def draw_scratch(patch: np.ndarray, rng: Generator, depth_class: str | None = None) -> np.ndarray:
    """Draws one or several nearly parallel strokes of `depth_class` (random by default)."""
    height, width = patch.shape[:2]
    start = np.array([0.05, rng.uniform(0.1, 0.9)])[:: 1 if width > height else -1]
    progress = np.linspace(0, 1, 24)[:, None]
    path = start + (1 - 2 * start) * progress + np.sin(np.pi * progress) * rng.normal(0, 0.1, 2)
    strokes = np.zeros((2 * height, 2 * width), np.uint8)
    scale = (2 * width, 2 * height)
    for _ in range(rng.choice([0, 1, 2, 5, 14])):
        points = (path[rng.integers(0, 11) : rng.integers(13, 24)] + rng.normal(0, 0.08, 2)) * scale
        draw_curve(strokes, points, int(rng.integers(120, 256)), int(rng.integers(1, 3)))
    draw_curve(strokes, path * scale + rng.normal(0, 0.6, path.shape), 255, int(rng.integers(1, 5)))
    alpha = cv2.resize(strokes, (width, height), interpolation=cv2.INTER_AREA) / 255
    alpha *= (0.95 + 0.35 * generate_noise(patch.shape, 10, rng, 0.8)).clip(0, 1)

    depth_class = depth_class or rng.choice(DEPTH_CLASSES)
    if depth_class == "primer/metal":
        blend_layer(patch, choose_substrate_color(patch, rng), alpha)
    else:
        # Abraded paint scatters light on a dark car and holds dirt on a light one.
        abraded_level = 40 if measure_luma(patch) > LIGHT_PAINT_LUMA else 255
        opacity = rng.uniform(0.13, 0.24) if depth_class == "clear-coat" else rng.uniform(0.3, 0.5)
        blend_layer(patch, abraded_level, alpha * opacity)
    return alpha


def expose_layer(patch: np.ndarray, color: np.ndarray, alpha: np.ndarray, rng: Generator) -> None:
    """Shows a mottled lower layer through `alpha`, with a lit and a shadowed paint edge."""
    mottling = 1 + generate_noise(patch.shape, 14, rng, 0.8) * rng.uniform(0.02, 0.12)
    shading = (cv2.blur(patch @ LUMA_WEIGHTS, (21, 21)) + 60) / (measure_luma(patch) + 60)
    blend_layer(patch, color * (mottling * shading)[..., None], alpha)
    relief = cv2.Sobel(alpha, cv2.CV_32F, 0, 1, ksize=1) * rng.uniform(-50, 15)
    patch += relief[..., None]


def draw_chips(patch: np.ndarray, rng: Generator) -> np.ndarray:
    """Draws one chip that fills a small patch, or a cluster of stone chips in a larger one."""
    height, width = patch.shape[:2]
    alpha = np.zeros((height, width), np.float32)
    is_single = max(height, width) < 36
    for _ in range(1 if is_single else rng.integers(3, 12)):
        diameter = 36 if is_single else rng.uniform(6, 8 + max(height, width) / 8)
        shape = np.minimum(diameter * rng.uniform(0.75, 1.3, 2), (height, width)).astype(int)
        top, left = rng.integers(0, (height, width) - shape + 1)
        region = alpha[top : top + shape[0], left : left + shape[1]]
        chip = (generate_blob(region.shape, 0.14, rng) * diameter / 2).clip(0, 1)
        np.maximum(region, chip, out=region)
    expose_layer(patch, choose_substrate_color(patch, rng), alpha, rng)
    if rng.random() < 0.4:
        core_color = RUST_COLOR * 0.6 if rng.random() < 0.4 else rng.uniform(30, 110)
        blend_layer(patch, core_color, cv2.erode(alpha, np.ones((4, 4))))
    return alpha


def draw_peeling(patch: np.ndarray, rng: Generator) -> np.ndarray:
    """Draws a ragged area that has lost its clear coat or its paint, or has rusted."""
    field = generate_blob(patch.shape, rng.uniform(0.15, 0.4), rng)
    field += generate_noise(patch.shape, 6, rng) * rng.uniform(0.01, 0.06) * (field > -0.1)
    alpha = (field * 40).clip(0, 1)
    layer = rng.choice(["base coat", "primer", "rust"], p=[0.45, 0.3, 0.25])
    if layer == "rust":
        blend_layer(patch, RUST_COLOR * 1.4, cv2.blur(alpha, (9, 9)) * 0.7)
        pitting = (0.8 + 0.25 * generate_noise(patch.shape, 12, rng, 0.8)).clip(0.2, 1.4)
        expose_layer(patch, RUST_COLOR * pitting[..., None], alpha, rng)
    elif layer == "primer" or measure_luma(patch) > LIGHT_PAINT_LUMA:
        expose_layer(patch, choose_substrate_color(patch, rng), alpha, rng)
    else:
        paint_color = patch.mean(axis=(0, 1))
        expose_layer(patch, paint_color + (230 - paint_color) * rng.uniform(0.2, 0.5), alpha, rng)
        lifted_edge = cv2.morphologyEx(alpha, cv2.MORPH_GRADIENT, np.ones((2, 2)))
        blend_layer(patch, 235, lifted_edge * rng.uniform(0.2, 0.8))
    return alpha


def draw_fading(patch: np.ndarray, rng: Generator) -> np.ndarray:
    """Draws a chalky, blotchy area without reflections. Light paint shows none."""
    if measure_luma(patch) > LIGHT_PAINT_LUMA:
        return np.zeros(patch.shape[:2], np.float32)
    alpha = (generate_blob(patch.shape, 0.2, rng) * rng.uniform(2.5, 7)).clip(0, 1)
    blotches = generate_noise(patch.shape, rng.uniform(6, 24), rng, 0.85)
    alpha = (alpha + blotches * alpha * (1 - alpha) * rng.uniform(0.3, 0.9)).clip(0, 1)
    chalkiness = rng.uniform(0.28, 0.6) * (1 + blotches * rng.uniform(0.06, 0.2))
    matte = cv2.blur(patch, (11, 11))
    blend_layer(matte, rng.uniform(205, 240), chalkiness)
    blend_layer(patch, matte, alpha)
    return alpha

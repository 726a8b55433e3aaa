"""Procedural noise, shapes and compositing for simulated images."""

import cv2
import numpy as np
from numpy.random import Generator

SUBPIXEL_BITS = 4


def generate_noise(
    shape: tuple[int, ...], cell_size: float, rng: Generator, persistence: float = 0.55
) -> np.ndarray:
    """Returns fractal noise of zero mean and unit variance with features of `cell_size` px."""
    height, width = shape[:2]
    noise = np.zeros((height, width), np.float32)
    for octave in range(5):
        octave_cell_size = max(cell_size / 2**octave, 1)
        grid_shape = (int(height / octave_cell_size) + 2, int(width / octave_cell_size) + 2)
        grid = rng.standard_normal(grid_shape, np.float32) * persistence**octave
        noise += cv2.resize(grid, (width, height), interpolation=cv2.INTER_CUBIC)
    return (noise - noise.mean()) / noise.std()


def generate_blob(shape: tuple[int, ...], roughness: float, rng: Generator) -> np.ndarray:
    """Returns a field that is positive inside an irregular blob and negative at the border."""
    height, width = shape[:2]
    radius = np.hypot(np.linspace(-1, 1, height)[:, None], np.linspace(-1, 1, width))
    noise = generate_noise(shape, max(height, width) / rng.uniform(3, 7), rng)
    field = 0.75 - radius + roughness * noise
    return np.minimum(field, 2 * (0.98 - radius)).astype(np.float32)


def draw_curve(alpha: np.ndarray, points: np.ndarray, level: int, thickness: int) -> None:
    """Draws an antialiased polyline through the (x, y) `points` into the uint8 `alpha`."""
    fixed_points = np.round(points * 2**SUBPIXEL_BITS).astype(np.int32)
    cv2.polylines(alpha, [fixed_points], False, level, thickness, cv2.LINE_AA, SUBPIXEL_BITS)


def blend_layer(pixels: np.ndarray, color: np.ndarray | float, alpha: np.ndarray) -> None:
    """Composites `color` over the float `pixels` in place."""
    pixels += (color - pixels) * alpha[..., None]


def generate_abstract_image(size: int, rng: Generator) -> np.ndarray:
    """Returns random text, shapes or texture: a synthetic image that shows no car."""
    background = rng.uniform(0, 255) + rng.normal(0, 30, 3)
    pixels = np.full((size, size, 3), background.clip(0, 255), np.uint8)
    style = rng.choice(["text", "shapes", "texture"])
    if style == "text":
        line_height = int(rng.integers(8, 30))
        ink_color = ((background + 128) % 256).tolist()
        for baseline in range(line_height, size, line_height):
            text = "".join(rng.choice(list("etaoinshrdlu   "), rng.integers(0, 60)))
            cv2.putText(
                pixels, text, (10, baseline), 0, line_height / 40, ink_color, 1, cv2.LINE_AA
            )
    if style == "shapes":
        for _ in range(rng.integers(8, 60)):
            corners = rng.uniform(0, size, 2) + rng.normal(0, rng.uniform(5, size / 5), (9, 2))
            color = (rng.uniform(30, 220) + rng.normal(0, 40, 3)).tolist()
            cv2.fillConvexPoly(pixels, cv2.convexHull(corners.astype(np.int32)), color, cv2.LINE_AA)
    grain_shape = (int(rng.integers(size // 12, size)), size)
    noise = cv2.resize(generate_noise(grain_shape, rng.uniform(3, 30), rng, 0.8), (size, size))
    amplitude = rng.uniform(15, 45) if style == "texture" else rng.uniform(0, 8)
    return (pixels + noise[..., None] * amplitude).clip(0, 255).astype(np.uint8)

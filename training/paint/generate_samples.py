"""Renders the development entry's sample photos, which contain no dataset pixels."""

import argparse
from functools import partial
from pathlib import Path

import cv2
import numpy as np
from numpy.random import Generator

from training.paint.defects import DrawDefect, draw_chips, draw_fading, draw_scratch
from training.paint.panel_rendering import HEIGHT, WIDTH, Y, fill_inside, render_car_side
from training.paint.textures import blend_layer, generate_noise

JPEG_QUALITY = 88
SENSOR_NOISE_LEVEL = 1.4


def render_damaged_car(
    paint_color: tuple[int, int, int],
    draw_defect: DrawDefect,
    region: tuple[slice, slice],
    rng: Generator,
) -> np.ndarray:
    """Returns a car with a defect in `region`, drawn at half size to suit its line widths."""
    pixels = render_car_side(paint_color, rng)
    original = cv2.pyrDown(pixels[region])
    patch = original.copy()
    draw_defect(patch, rng)
    pixels[region] += cv2.resize(patch - original, None, fx=2, fy=2, interpolation=cv2.INTER_CUBIC)
    return pixels


def render_landscape(rng: Generator) -> np.ndarray:
    """Returns wooded ridges that recede into haze under a cloudy sky."""
    shape = (HEIGHT, WIDTH)
    haze_color = np.array([205.0, 220, 235])
    pixels = np.full((*shape, 3), haze_color)
    blend_layer(pixels, np.array([85, 140, 215]), fill_inside(Y - 0.15, 0.6))
    clouds = cv2.resize(generate_noise((HEIGHT, WIDTH // 3), 70, rng), (WIDTH, HEIGHT))
    blend_layer(pixels, 250, fill_inside(0.7 - clouds, 1.6))
    for ridge_y, haze in ((0.38, 0.72), (0.5, 0.5), (0.63, 0.25), (0.8, 0.0)):
        outline = ridge_y + 0.04 * generate_noise(shape, 300, rng, 0.45)[0]
        treetops = generate_noise(shape, 22 * (1 - haze), rng, 0.85)
        forest = np.exp(0.22 * treetops)[..., None] * (52, 88, 40)
        alpha = fill_inside(outline - Y + 0.005 * (1 - haze) * treetops)
        blend_layer(pixels, forest + (haze_color * 0.9 - forest) * haze, alpha)
    return cv2.GaussianBlur(pixels, (0, 0), 0.9)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--output-directory", type=Path, default=Path("dev/samples/paint"))
    output_directory = parser.parse_args().output_directory

    create_rng = np.random.default_rng
    draw_deep_scratch = partial(draw_scratch, depth_class="primer/metal")
    samples = {
        "clean": render_car_side((190, 196, 204), create_rng(1)),
        "scratch": render_damaged_car(
            (22, 72, 160), draw_deep_scratch, np.s_[420:590, 130:610], create_rng(2)
        ),
        "chips": render_damaged_car(
            (185, 22, 30), draw_chips, np.s_[450:600, 250:470], create_rng(7)
        ),
        "aging": render_damaged_car(
            (24, 84, 70), draw_fading, np.s_[330:700, 30:650], create_rng(4)
        ),
        "not-a-car": render_landscape(create_rng(5)),
    }
    sensor_noise = create_rng(0).normal(0, SENSOR_NOISE_LEVEL, (HEIGHT, WIDTH, 1))
    for name, pixels in samples.items():
        bgr_pixels = (pixels + sensor_noise).clip(0, 255).astype(np.uint8)[..., ::-1]
        output_path = output_directory / f"{name}.jpg"
        cv2.imwrite(str(output_path), bgr_pixels, [cv2.IMWRITE_JPEG_QUALITY, JPEG_QUALITY])


if __name__ == "__main__":
    main()

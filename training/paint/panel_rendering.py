"""Renders the side of a car from a height field: two doors, a handle, a window and a wheel arch.

Lengths are in image heights, with x to the right and y downward.
"""

import cv2
import numpy as np
from numpy.random import Generator

from training.paint.textures import blend_layer, generate_noise

WIDTH, HEIGHT = 1024, 768
Y, X = np.mgrid[:HEIGHT, :WIDTH] / HEIGHT
GAMMA = 2.2
CAMERA_POSITION = np.array([0.55, 0.1, 2.2])
LIGHT_DIRECTION = np.array([-0.3, -0.7, 0.65])
ENVIRONMENT_SIZE = 1024


def fill_inside(distance: np.ndarray, softness: float = 0.002) -> np.ndarray:
    """Returns a smooth step from 1 to 0, `softness` wide, where the signed `distance` crosses 0."""
    ramp = (0.5 - distance / softness).clip(0, 1)
    return ramp * ramp * (3 - 2 * ramp)


def compute_ramp(distance: np.ndarray, softness: float) -> np.ndarray:
    """Returns the positive part of `distance`, with its corner rounded over `softness`."""
    return softness * np.logaddexp(0, distance / softness)


def generate_environment(rng: Generator) -> np.ndarray:
    """Returns the linear radiance of a cloudy sky over a line of trees and a paved lot."""
    shape = (ENVIRONMENT_SIZE, ENVIRONMENT_SIZE)
    elevation = np.linspace(1, -1, ENVIRONMENT_SIZE)[:, None] * np.ones(shape)
    radiance = np.full((*shape, 3), (2.6, 2.8, 3.1))
    blend_layer(radiance, np.array([0.8, 1.3, 2.4]), fill_inside(0.3 - elevation, 0.7))
    blend_layer(radiance, 3.6, fill_inside(0.7 - generate_noise(shape, 170, rng), 2.0))
    tree_line = 0.06 + 0.035 * generate_noise(shape, 70, rng, 0.6)
    foliage = np.exp(0.4 * generate_noise(shape, 20, rng))[..., None] * (0.12, 0.17, 0.11)
    blend_layer(radiance, foliage, fill_inside(elevation - tree_line, 0.02))
    pavement = (0.6 + 0.04 * generate_noise(shape, 300, rng) + 0.85 * elevation).clip(0.05)
    blend_layer(radiance, pavement[..., None], fill_inside(elevation + 0.12, 0.03))
    return cv2.GaussianBlur(radiance, (0, 0), 2.5)


def shade_surface(
    heights: np.ndarray, albedo: np.ndarray, reflectance: float, environment: np.ndarray
) -> np.ndarray:
    """Returns the linear radiance of `heights` as `albedo` under a mirror-like clear coat."""
    slope_y, slope_x = np.gradient(heights, 1 / HEIGHT)
    normals = np.dstack([-slope_x, -slope_y, np.ones_like(heights)])
    normals /= np.linalg.norm(normals, axis=2, keepdims=True)
    rays = np.dstack([X, Y, np.zeros_like(X)]) - CAMERA_POSITION
    rays /= np.linalg.norm(rays, axis=2, keepdims=True)
    reflected = rays - 2 * (rays * normals).sum(axis=2, keepdims=True) * normals
    coordinates = ((reflected[..., :2] + 1) * ENVIRONMENT_SIZE / 2).astype(np.float32)
    reflection = cv2.remap(environment, coordinates, None, cv2.INTER_LINEAR)
    diffuse = 0.12 + 0.85 * (normals @ LIGHT_DIRECTION).clip(0) ** 2
    sheen = 0.7 * (reflected @ LIGHT_DIRECTION).clip(0) ** 5
    return albedo * (diffuse + sheen)[..., None] + reflectance * reflection


def draw_handle(radiance: np.ndarray, y: np.ndarray, environment: np.ndarray) -> None:
    """Draws a chrome door handle and its shadow."""
    offset_x = (np.abs(X - 0.68) - 0.115).clip(0)
    shadow_distance = np.hypot(offset_x, y - 0.405) - 0.022
    blend_layer(radiance, 0, 0.65 * fill_inside(shadow_distance, 0.04))
    radius = np.hypot(offset_x, y - 0.38)
    heights = 0.6 * np.sqrt((0.026**2 - radius**2).clip(0)) - 0.6 * (X - 0.68) ** 2
    chrome = shade_surface(heights, np.full(3, 0.14), 0.26, environment)
    blend_layer(radiance, chrome, fill_inside(radius - 0.024))


def draw_window(radiance: np.ndarray, y: np.ndarray, environment: np.ndarray) -> None:
    """Draws tinted glass, a pillar, a rubber seal and a chrome strip above the doors."""
    glass = shade_surface(
        0.035 * y - 0.1 * y**2 - 0.04 * X**2, np.array([0.004, 0.009, 0.012]), 0.04, environment
    )
    blend_layer(glass, 0.004, 0.85 * fill_inside(np.abs(X - 0.93 - 0.15 * y) - 0.07))
    blend_layer(radiance, 0.006, fill_inside(y - 0.152))
    blend_layer(radiance, glass, fill_inside(y - 0.115))
    strip = shade_surface(-22 * (y - 0.14) ** 2, np.full(3, 0.15), 0.24, environment)
    blend_layer(radiance, strip, fill_inside(np.abs(y - 0.137) - 0.01))


def draw_wheel(radiance: np.ndarray, radius: np.ndarray, environment: np.ndarray) -> None:
    """Draws the wheel well and the tire's sidewall; `radius` is the distance from the hub."""
    blend_layer(radiance, 0.002, fill_inside(radius - 0.47))
    sidewall = -4 * (radius - 0.35) ** 2 + 0.0003 * np.sin(330 * radius)
    tire = shade_surface(sidewall, np.full(3, 0.022), 0.001, environment)
    blend_layer(radiance, tire, fill_inside(radius - 0.415, 0.01))


def render_car_side(paint_color: tuple[int, int, int], rng: Generator) -> np.ndarray:
    """Returns float RGB pixels (0-255) of an undamaged car of the sRGB `paint_color`."""
    environment = generate_environment(rng)
    # Lines that are level on the car converge to the right.
    y = 0.55 + (Y - 0.55) * (0.96 + 0.09 * X) + 0.012 * X
    hub_distance = np.hypot(X - 1.5, Y - 1.22)
    recess_radius = np.hypot((X - 0.68) / 0.085, (y - 0.375) / 0.06)
    heights = (
        -0.24 * (y - 0.47) ** 2
        - 0.03 * (X - 0.6) ** 2
        - 0.17 * compute_ramp(0.27 - y, 0.003)  # Shoulder crease.
        + 0.3 * compute_ramp(0.6 - hub_distance.clip(0.505), 0.03)  # Flare.
        - 0.007 * fill_inside(recess_radius - 0.7, 0.7)  # Handle recess.
    )
    heights += 0.00003 * cv2.GaussianBlur(generate_noise(X.shape, 220, rng, 0.3), (0, 0), 9)
    radiance = shade_surface(heights, (np.array(paint_color) / 255) ** GAMMA, 0.05, environment)

    gap_offset = X - (0.93 + 0.2 * y - 0.32 * y**3)
    blend_layer(radiance, 0.8, 0.12 * fill_inside(np.abs(gap_offset - 0.006) - 0.001, 0.003))
    blend_layer(radiance, 0.002, fill_inside(np.abs(gap_offset) - 0.004, 0.003))
    draw_handle(radiance, y, environment)
    draw_window(radiance, y, environment)
    draw_wheel(radiance, hub_distance, environment)
    return (255 * radiance.clip(0, 1) ** (1 / GAMMA)).astype(np.float32)

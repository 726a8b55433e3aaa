"""Converts a photo's boxes to the per-cell targets and weights of the loss."""

import cv2
import numpy as np

from training.paint.dataset import DAMAGE_KINDS, Damage, Photo

OUTPUT_STRIDE = 8
# One heatmap per kind, then one for damage of any kind.
HEATMAP_COUNT = len(DAMAGE_KINDS) + 1
# A box with no longer side is a speck, which the loss ignores.
MIN_BOX_SIDE = 11
# The Gaussian's standard deviation, in half-sides of its box.
GAUSSIAN_SIGMA = 0.5
# A labeller who drew a box saw its surroundings, which are therefore probable negatives.
SURROUNDINGS_WEIGHT = 0.5
# The extent of those surroundings, in half-sides from the center of the box.
SURROUNDINGS_RADIUS = 4.0
# A Gaussian with a smaller sum is weighted up, so that large boxes do not dominate.
REFERENCE_GAUSSIAN_SUM = 25.0
MAX_SMALL_BOX_WEIGHT = 4.0


def is_learnable(damage: Damage) -> bool:
    return damage.kind in DAMAGE_KINDS and max(damage.box[2:] - damage.box[:2]) >= MIN_BOX_SIDE


def compute_offsets(cell_centers: np.ndarray, box: np.ndarray) -> np.ndarray:
    """Returns each cell's absolute (x, y) offset from the center of `box`, in half-sides."""
    half_sides = np.maximum((box[2:] - box[:2]) / 2, OUTPUT_STRIDE)
    return np.abs(cell_centers - (box[:2] + box[2:]) / 2) / half_sides


def compute_label_mask(photo: Photo, cell_centers: np.ndarray) -> np.ndarray:
    """Returns, per cell and heatmap, how far the absence of a box means absence of damage."""
    is_exhaustive = [kind in photo.exhaustive_kinds for kind in DAMAGE_KINDS]
    is_exhaustive.append({"scratch", "dent"} <= set(photo.exhaustive_kinds))
    mask = np.full((*cell_centers.shape[:2], HEATMAP_COUNT), is_exhaustive, np.float32)
    for damage in filter(is_learnable, photo.damages):
        is_near = compute_offsets(cell_centers, damage.box).max(axis=2) <= SURROUNDINGS_RADIUS
        mask[is_near] = np.maximum(mask[is_near], SURROUNDINGS_WEIGHT)
    for damage in photo.damages:
        if not is_learnable(damage):
            mask[compute_offsets(cell_centers, damage.box).max(axis=2) <= 1] = 0
    return mask


def compute_coverage(polygons: list[np.ndarray], grid_size: int) -> np.ndarray:
    """Returns the fraction (0-1) of each cell that lies inside `polygons`."""
    mask = np.zeros((grid_size * OUTPUT_STRIDE,) * 2, np.uint8)
    cv2.fillPoly(mask, [np.round(polygon).astype(np.int32) for polygon in polygons], 255)
    return cv2.resize(mask, (grid_size, grid_size), interpolation=cv2.INTER_AREA) / 255


def build_mask_targets(
    photo: Photo, cell_centers: np.ndarray, label_mask: np.ndarray
) -> dict[str, np.ndarray]:
    """Returns each kind's outlined area. The inside of a box without an outline has no weight."""
    masks = np.zeros_like(label_mask)
    mask_weights = label_mask.copy()
    for damage in filter(is_learnable, photo.damages):
        is_inside = compute_offsets(cell_centers, damage.box).max(axis=2) <= 1
        if not damage.polygons:
            mask_weights[is_inside] = 0
            continue
        # The square root keeps a scratch that is narrower than a cell from vanishing.
        coverage = np.sqrt(compute_coverage(damage.polygons, len(masks)))
        for channel in (DAMAGE_KINDS.index(damage.kind), -1):
            masks[..., channel] = np.maximum(masks[..., channel], coverage)
            mask_weights[is_inside, channel] = 1
    return {"masks": masks, "mask_weights": mask_weights}


def build_targets(photo: Photo) -> dict[str, np.ndarray]:
    """Returns the float32 targets of the square `photo`. Distances are in cells."""
    grid_size = len(photo.pixels) // OUTPUT_STRIDE
    coordinates = (np.arange(grid_size) + 0.5) * OUTPUT_STRIDE
    cell_centers = np.stack(np.meshgrid(coordinates, coordinates), axis=2)
    heatmaps = np.zeros((grid_size, grid_size, HEATMAP_COUNT), np.float32)
    label_mask = compute_label_mask(photo, cell_centers)
    heatmap_weights = label_mask.copy()
    distances = np.ones((grid_size, grid_size, 4), np.float32)
    box_weights = np.zeros((grid_size, grid_size), np.float32)

    for damage in filter(is_learnable, photo.damages):
        offsets = compute_offsets(cell_centers, damage.box)
        gaussian = np.exp(-np.square(offsets).sum(axis=2) / (2 * GAUSSIAN_SIGMA**2))
        is_inside = offsets.max(axis=2) <= 1
        gaussian *= is_inside / gaussian.max()
        weight = min(np.sqrt(REFERENCE_GAUSSIAN_SUM / gaussian.sum()), MAX_SMALL_BOX_WEIGHT)

        is_owner = gaussian > heatmaps[..., -1]
        edge_distances = np.dstack([cell_centers - damage.box[:2], damage.box[2:] - cell_centers])
        distances[is_owner] = edge_distances[is_owner] / OUTPUT_STRIDE
        box_weights[is_owner] = weight * gaussian[is_owner] / REFERENCE_GAUSSIAN_SUM
        for channel in (DAMAGE_KINDS.index(damage.kind), -1):
            heatmaps[..., channel] = np.maximum(heatmaps[..., channel], gaussian)
            heatmap_weights[is_inside, channel] = max(weight, 1)

    return {
        "heatmaps": heatmaps,
        "heatmap_weights": heatmap_weights,
        "distances": distances,
        "box_weights": box_weights,
        **build_mask_targets(photo, cell_centers, label_mask),
    }

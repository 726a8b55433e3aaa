"""The detector's training loss."""

import tensorflow as tf

from training.paint.targets import REFERENCE_GAUSSIAN_SUM

Tensors = dict[str, tf.Tensor]

HEATMAP_LOSS_WEIGHT = 2.0
BOX_LOSS_WEIGHT = 2.0
SIZE_LOSS_WEIGHT = 0.5
MASK_LOSS_WEIGHT = 0.005
MIN_SIDE_CELLS = 0.25
EPSILON = 1e-6


def compute_area(distances: tf.Tensor) -> tf.Tensor:
    left, top, right, bottom = tf.unstack(distances, axis=-1)
    return tf.nn.relu(left + right) * tf.nn.relu(top + bottom)


def compute_log_sides(distances: tf.Tensor) -> tf.Tensor:
    return tf.math.log(tf.maximum(distances[..., :2] + distances[..., 2:], MIN_SIDE_CELLS))


def compute_loss(targets: Tensors, outputs: Tensors) -> tf.Tensor:
    """Returns the mean loss per image."""
    cross_entropy = tf.nn.sigmoid_cross_entropy_with_logits

    # Quality focal loss: cross-entropy on soft targets, scaled by the squared error.
    heatmap_logits = outputs["heatmap_logits"]
    focal_weights = tf.square(targets["heatmaps"] - tf.sigmoid(heatmap_logits))
    heatmap_loss = focal_weights * cross_entropy(targets["heatmaps"], heatmap_logits)
    heatmap_loss *= targets["heatmap_weights"] / REFERENCE_GAUSSIAN_SUM

    expected, predicted = targets["distances"], outputs["distances"]
    intersection = compute_area(tf.minimum(expected, predicted))
    union = compute_area(expected) + compute_area(predicted) - intersection + EPSILON
    hull = compute_area(tf.maximum(expected, predicted)) + EPSILON
    iou = intersection / union
    generalized_iou = iou - (hull - union) / hull
    quality_loss = cross_entropy(tf.stop_gradient(iou), outputs["quality_logits"][..., 0])

    # IoU has almost no gradient for a box that is several times too large; the log ratio has.
    size_loss = tf.reduce_sum(
        tf.abs(compute_log_sides(expected) - compute_log_sides(predicted)), -1
    )

    box_loss = BOX_LOSS_WEIGHT * (1 - generalized_iou) + SIZE_LOSS_WEIGHT * size_loss + quality_loss
    mask_loss = cross_entropy(targets["masks"], outputs["mask_logits"])
    return (
        HEATMAP_LOSS_WEIGHT * tf.reduce_sum(heatmap_loss)
        + tf.reduce_sum(targets["box_weights"] * box_loss)
        + MASK_LOSS_WEIGHT * tf.reduce_sum(targets["mask_weights"] * mask_loss)
    ) / len(iou)

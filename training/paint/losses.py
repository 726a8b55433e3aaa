"""The detector's training loss."""

import tensorflow as tf

from training.paint.targets import REFERENCE_GAUSSIAN_SUM

Tensors = dict[str, tf.Tensor]

HEATMAP_LOSS_WEIGHT = 2.0
BOX_LOSS_WEIGHT = 2.0
EPSILON = 1e-6


def compute_area(distances: tf.Tensor) -> tf.Tensor:
    left, top, right, bottom = tf.unstack(distances, axis=-1)
    return tf.nn.relu(left + right) * tf.nn.relu(top + bottom)


def compute_losses(targets: Tensors, outputs: Tensors) -> Tensors:
    """Returns the weighted terms of the loss, each a mean over the batch."""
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

    losses = {
        "heatmap": HEATMAP_LOSS_WEIGHT * heatmap_loss,
        "box": BOX_LOSS_WEIGHT * targets["box_weights"] * (1 - generalized_iou),
        "quality": targets["box_weights"] * quality_loss,
    }
    return {name: tf.reduce_sum(loss) / len(iou) for name, loss in losses.items()}

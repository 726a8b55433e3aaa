"""The detector: MobileNetV2, a light feature pyramid and a dense stride-8 head."""

from pathlib import Path

import keras
from keras import layers, ops

from training.common.backbone import NORMALIZATION_MOMENTUM, build_backbone
from training.paint.targets import HEATMAP_COUNT

FROZEN_BLOCK_COUNT = 7
PYRAMID_CHANNEL_COUNT = 96
HEAD_CHANNEL_COUNT = 48
DROPOUT_RATE = 0.1
INITIAL_HEATMAP_LOGIT = -3.0
INITIAL_LOG_DISTANCE = 1.3


def apply_convolution(
    inputs: keras.KerasTensor, channel_count: int, kernel_size: int = 1
) -> keras.KerasTensor:
    outputs = layers.Conv2D(channel_count, kernel_size, padding="same", use_bias=False)(inputs)
    return layers.ReLU()(layers.BatchNormalization(momentum=NORMALIZATION_MOMENTUM)(outputs))


def predict_map(inputs: keras.KerasTensor, channel_count: int, bias: float) -> keras.KerasTensor:
    return layers.Conv2D(
        channel_count,
        1,
        kernel_initializer=keras.initializers.RandomNormal(stddev=0.01),
        bias_initializer=keras.initializers.Constant(bias),
    )(inputs)


def upsample_features(inputs: keras.KerasTensor) -> keras.KerasTensor:
    return layers.UpSampling2D(interpolation="bilinear")(inputs)


def build_detector(backbone_directory: Path) -> keras.Model:
    """Returns a model of RGB images in [-1, 1] whose sides are multiples of 32 px.

    Each cell predicts `heatmap_logits`, the `distances` in cells to the left, top, right and bottom
    of its box, and that box's IoU with the truth (`quality_logits`).
    """
    images = keras.Input((None, None, 3))
    backbone = build_backbone(
        backbone_directory, [5, 9, 12, 15], FROZEN_BLOCK_COUNT, is_normalized=True
    )
    fine, early_middle, late_middle, coarse = backbone(images)
    middle = layers.SpatialDropout2D(DROPOUT_RATE)(ops.concatenate([early_middle, late_middle], -1))
    coarse = layers.SpatialDropout2D(DROPOUT_RATE)(coarse)

    scene = layers.GlobalAveragePooling2D(keepdims=True)(
        apply_convolution(coarse, PYRAMID_CHANNEL_COUNT)
    )
    pyramid = apply_convolution(coarse, PYRAMID_CHANNEL_COUNT) + predict_map(
        scene, PYRAMID_CHANNEL_COUNT, 0.0
    )
    pyramid += apply_convolution(pyramid, PYRAMID_CHANNEL_COUNT, 3)
    pyramid = upsample_features(pyramid) + apply_convolution(middle, PYRAMID_CHANNEL_COUNT)
    pyramid += apply_convolution(pyramid, PYRAMID_CHANNEL_COUNT, 3)
    head = upsample_features(apply_convolution(pyramid, HEAD_CHANNEL_COUNT, 3)) + apply_convolution(
        fine, HEAD_CHANNEL_COUNT
    )
    head = apply_convolution(head, HEAD_CHANNEL_COUNT, 3)

    outputs = {
        "heatmap_logits": predict_map(head, HEATMAP_COUNT, INITIAL_HEATMAP_LOGIT),
        "distances": ops.exp(predict_map(head, 4, INITIAL_LOG_DISTANCE)),
        "quality_logits": predict_map(head, 1, 0.0),
    }
    return keras.Model(images, outputs)

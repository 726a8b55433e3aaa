name: tappet-training
channels:
  - conda-forge
dependencies:
  - python=3.11.17
  # TensorFlow 2.19 crashes in the TensorFlow Lite converter.
  - tensorflow=2.18.0=cpu*
  - keras=3.15.1
  - numpy=2.4.6
  - scipy=1.17.1
  - scikit-learn=1.9.1
  - pandas=3.0.6
  - py-opencv=4.11.0
  - ruff=0.16.9
  - mypy=2.3.0
variables:
  # oneDNN halves the time of a training step. TensorFlow enables it only on recent processors.
  TF_ENABLE_ONEDNN_OPTS: '1'
  # Keeps glibc from returning each large tensor's memory to the system.
  MALLOC_MMAP_MAX_: '0'
  MALLOC_TRIM_THRESHOLD_: '17179869184'

"""Training and export of the plate segmentation model."""

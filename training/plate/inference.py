"""The graph that the server runs: one photo in; cell probabilities, embeddings and a gate out."""

from pathlib import Path

import torch
from torch import Tensor, nn

from plate.backbone import (
    STRIDE_16_CHANNEL_COUNT,
    TAIL_CHANNEL_COUNT,
    TRUNK_CHANNEL_COUNT,
    load_backbone,
)
from plate.coarse_head import COARSE_HEAD_NAME, CoarseHead
from plate.segmenter import HEAD_CHANNEL_COUNT, Segmenter
from plate.train import RECIPES

INPUT_SIZE = 320
GRID_SIZE = 40
DESCRIPTOR_SIZE = TAIL_CHANNEL_COUNT + TRUNK_CHANNEL_COUNT + HEAD_CHANNEL_COUNT
EMBEDDING_SIZE = 96
CLASS_TEMPERATURE = 1.6

IMAGENET_FOOD_INDICES = [*range(118, 125), *range(923, 958), *range(959, 970), 987, 998]
IMAGENET_TABLEWARE_INDICES = [415, 441, 467, 504, 509, 521, 544, 567, 659, 766, 809, 891, 909]


def resize_grid(values: Tensor, size: int) -> Tensor:
    """Resize the last two axes of `values` to `size` by `size`."""
    return nn.functional.interpolate(values, size=(size, size), mode="bilinear")


def load_segmenter(checkpoint_path: Path) -> Segmenter:
    """Return the segmenter that `train` saved at `checkpoint_path`."""
    segmenter = Segmenter(load_backbone(checkpoint_path.parent).tail)
    segmenter.load_state_dict(torch.load(checkpoint_path)["model"])
    return segmenter


def convert_to_probabilities(logits: Tensor) -> Tensor:
    """Soften the overconfident split among foods, and keep the background's probability."""
    background = logits.softmax(2)[:, :, :1]
    foods = (logits[:, :, 1:] / CLASS_TEMPERATURE).softmax(2)
    return torch.cat([background, (1 - background) * foods], dim=2)


class PlateModel(nn.Module):
    """The trained segmenters beside the original ImageNet tail, on one shared trunk.

    The segmenters have seen only photos of food, so the original tail tells food from other scenes.
    Its features also keep the differences between dishes that share one FoodSeg103 class.
    """

    def __init__(self, work_directory: Path) -> None:
        super().__init__()
        backbone = load_backbone(work_directory)
        self.trunk = backbone.trunk
        self.imagenet_tail = backbone.tail
        self.imagenet_classifier = backbone.imagenet_classifier
        self.segmenters = nn.ModuleList(
            load_segmenter(work_directory / recipe.checkpoint_name) for recipe in RECIPES.values()
        )
        self.coarse_head = CoarseHead()
        self.coarse_head.load_state_dict(torch.load(work_directory / COARSE_HEAD_NAME))
        self.embedding = nn.Conv2d(DESCRIPTOR_SIZE, EMBEDDING_SIZE, 1)
        self.eval().requires_grad_(False)

    def analyze_cells(self, features: Tensor) -> tuple[Tensor, Tensor]:
        """Return the mean logits of all classifiers, and the input of `embedding`."""
        logits, _, hidden = zip(
            *(segmenter(features) for segmenter in self.segmenters), strict=True
        )
        top = self.imagenet_tail(features[:, :STRIDE_16_CHANNEL_COUNT])
        grids = [
            resize_grid(grid, GRID_SIZE) for grid in (*logits, self.coarse_head.classify_grid(top))
        ]
        return (
            sum(grids) / len(grids),
            torch.cat([nn.functional.interpolate(top, scale_factor=2), features, hidden[0]], dim=1),
        )

    def forward(self, pixels: Tensor) -> tuple[Tensor, Tensor, Tensor]:
        """`pixels` and both grids have the shape (row, column, channel)."""
        photo = pixels.float().permute(2, 0, 1)[None]
        logits, descriptors = self.analyze_cells(self.trunk(torch.cat([photo, photo.flip(3)])))
        probabilities = convert_to_probabilities(
            ((logits[0] + logits[1].flip(2)) / 2).permute(1, 2, 0)
        )
        embeddings = resize_grid(self.embedding(descriptors[:1]), GRID_SIZE)[0].permute(1, 2, 0)
        scenes = self.imagenet_classifier(descriptors[:, :TAIL_CHANNEL_COUNT].mean((2, 3)))
        food_scenes = scenes.softmax(1)[:, IMAGENET_FOOD_INDICES + IMAGENET_TABLEWARE_INDICES]
        return probabilities, embeddings, food_scenes.sum(1).mean(0, keepdim=True)

"""Renders a line of text as the detector would crop it from a photo of a pack."""

import io
import random
import re
import subprocess
from collections import defaultdict

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageDraw, ImageFilter, ImageFont

LINE_HEIGHT = 48
FONT_SIZE = 40
EXCLUDED_FONT_PATTERN = re.compile(r"Thin|Hairline|ExtraLight|Z003|Mono")

type FontFamily = list[ImageFont.FreeTypeFont]


def load_font_families() -> list[FontFamily]:
    """Loads the installed fonts that cover Russian, grouped by family."""
    listing = subprocess.check_output(
        ["fc-list", ":lang=ru", "--format", "%{family[0]}|%{file}\n"], text=True
    )
    families: dict[str, FontFamily] = defaultdict(list)
    for line in sorted(listing.splitlines()):
        family_name, path = line.split("|")
        if path.endswith((".ttf", ".otf")) and not EXCLUDED_FONT_PATTERN.search(path):
            font = ImageFont.truetype(path, FONT_SIZE, layout_engine=ImageFont.Layout.BASIC)
            # Packs are seldom set in italics, so an upright style is listed four times.
            is_italic = re.search(r"Italic|Oblique", font.getname()[1] or "")
            families[family_name] += [font] * (1 if is_italic else 4)
    return list(families.values())


def draw_ink_mask(text: str, font: ImageFont.FreeTypeFont, width: int) -> tuple[Image.Image, str]:
    """Returns the ink mask of the longest prefix of `text` that fits `width`, and the prefix."""
    crop_height = FONT_SIZE * random.uniform(0.95, 1.6)
    crop_width = width * crop_height / LINE_HEIGHT * random.uniform(0.75, 1.3)
    indent = random.uniform(0, 14)
    while len(text) > 1 and font.getlength(text) > crop_width - indent:
        text = text[:-1]

    margin = FONT_SIZE
    mask = Image.new("L", (int(crop_width) + 2 * margin, 3 * FONT_SIZE))
    draw = ImageDraw.Draw(mask)
    baseline = 1.8 * FONT_SIZE
    draw.text((margin + indent, baseline), text, 255, font, anchor="ls")
    line_spacing = FONT_SIZE * random.uniform(1.0, 1.4)
    for offset in (-line_spacing, line_spacing):
        neighbor = random.choice(["text", "rule", "none", "none"])
        if neighbor == "text":
            draw.text((margin, baseline + offset), text[::-1], 255, font, anchor="ls")
        elif neighbor == "rule":
            rule_y = mask.height / 2 + offset / 2
            draw.line([(0, rule_y), (mask.width, rule_y)], 255, random.randint(1, 4))

    top = (mask.height - crop_height) / 2 + random.uniform(-2, 3)
    bottom, right = top + crop_height, margin + crop_width
    shear = random.gauss(0, 2)
    corners = [(margin + shear, top), (margin - shear, bottom)]
    corners += [(right - shear, bottom), (right + shear, top)]
    quad = [coordinate for x, y in corners for coordinate in (x, y + random.gauss(0, 1.8))]
    size = (width, LINE_HEIGHT)
    return mask.transform(size, Image.Transform.QUAD, quad, Image.Resampling.BILINEAR), text.strip()


def colorize_mask(mask: Image.Image, generator: np.random.Generator) -> Image.Image:
    """Prints `mask` in random colours under uneven light and glare."""
    ink_color = generator.uniform(0, random.choice([50, 140]), 3)
    background_color = generator.uniform(random.choice([140, 215]), 255, 3)
    if random.random() < 0.3:
        ink_color, background_color = background_color, ink_color
    coverage = np.asarray(mask, np.float32)[..., None] / 255
    pixels = background_color + coverage * (ink_color - background_color)

    coarse_field = Image.fromarray(generator.random((2, 5), np.float32))
    field = np.asarray(coarse_field.resize(mask.size, Image.Resampling.BILINEAR))[..., None]
    pixels += (random.choice([0, 255]) - pixels) * field * random.uniform(0, 0.6)
    return Image.fromarray(pixels.astype(np.uint8))


def apply_camera_artifacts(image: Image.Image, generator: np.random.Generator) -> Image.Image:
    """Adds defocus, low resolution, sensor noise and JPEG compression."""
    scale = random.uniform(0.3, 0.9)
    blurred = image.filter(ImageFilter.GaussianBlur(tuple(generator.triangular(0, 0.5, 2.2, 2))))
    pixels = np.asarray(blurred.resize((round(image.width * scale), round(image.height * scale))))
    noisy_pixels = pixels + generator.normal(0, random.uniform(0, 9), pixels.shape)
    encoded = io.BytesIO()
    noisy_image = Image.fromarray(noisy_pixels.clip(0, 255).astype(np.uint8))
    noisy_image.save(encoded, "JPEG", quality=random.randint(35, 92))
    return Image.open(encoded).resize(image.size, Image.Resampling.BILINEAR)


def render_line(
    text: str, font: ImageFont.FreeTypeFont, width: int, generator: np.random.Generator
) -> tuple[NDArray[np.float32], str]:
    """Returns the model input of shape (3, LINE_HEIGHT, width) and the text that it shows."""
    mask, visible_text = draw_ink_mask(text, font, width)
    image = apply_camera_artifacts(colorize_mask(mask, generator), generator)
    return np.asarray(image, np.float32).transpose(2, 0, 1) / 127.5 - 1, visible_text

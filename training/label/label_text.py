"""Generates the text of training lines: Russian label phrases, dictionary words and numbers."""

import random
from dataclasses import dataclass
from pathlib import Path

# Class 0 is the CTC blank, so the character at index i has class i + 1.
ALPHABET = " 0123456789.,:;-/()<%*абвгдежзийклмнопрстуфхцчшщъыьэюяabcdefghijklmnopqrstuvwxyz"

RUSSIAN_DICTIONARY_PATH = Path("/usr/share/hunspell/ru_RU.dic")
ENGLISH_DICTIONARY_PATH = Path("/usr/share/dict/american-english")

NUTRIENT_NAMES = (
    "белки|белки|белок|белка|белков|жиры|жиры|жир|жира|жиров|углеводы|углеводы|углеводов|"
    "в т.ч. сахара|сахароза|из них насыщенные|жирные кислоты|трансжиры|пищевые волокна|"
    "клетчатка|соль|натрий|в том числе сахаров|ақуыз|майлар|көмірсулар"
)
HEADINGS = (
    "пищевая ценность|энергетическая ценность|калорийность|(калорийность)|(средние значения)|"
    "на 100 г|в 100 г продукта|на 100 мл|100г|100 мл напитка|на порцию|в 1 порции|масса нетто|"
    "состав:|содержание|массовая доля|не более|не менее|кДж/ккал|ккал|кДж|г|от суточной нормы"
)
ENGLISH_TERMS = "protein|fat|carbohydrate|energy|kcal|kJ|per 100 g|sugars|salt|nutrition|serving"


@dataclass(frozen=True)
class Dictionaries:
    russian_words: list[str]
    english_words: list[str]


def load_dictionaries() -> Dictionaries:
    russian_entries = RUSSIAN_DICTIONARY_PATH.read_text(encoding="utf-8").splitlines()[1:]
    english_entries = ENGLISH_DICTIONARY_PATH.read_text(encoding="utf-8").splitlines()
    return Dictionaries(
        russian_words=[entry.split("/")[0] for entry in russian_entries],
        english_words=[entry for entry in english_entries if entry.isascii() and entry.isalpha()],
    )


def choose_alternative(alternatives: str) -> str:
    return random.choice(alternatives.split("|"))


def generate_number() -> str:
    value = random.uniform(0, random.choice([1, 10, 10, 100, 100]))
    fraction_digits = random.choice([0, 1, 1, 1, 2])
    prefix = choose_alternative("<|< |менее ") if random.random() < 0.06 else ""
    return prefix + f"{value:.{fraction_digits}f}".replace(".", random.choice(",,."))


def generate_energy() -> str:
    kcal = random.randint(1, 900)
    kilojoules = random.randint(4, 3800)
    space = choose_alternative(" | |")
    first, second = random.sample([f"{kcal}{space}ккал", f"{kilojoules}{space}кДж"], 2)
    return random.choice(
        [f"{first}/{second}", f"{first} / {second}", f"{first} ({second})", f"{kilojoules}/{kcal}"]
    )


def generate_phrase(dictionaries: Dictionaries) -> str:
    amount = generate_number() + choose_alternative(" г| г| г| г|г|г||| гр| мг|%| g")
    separator = choose_alternative(" | | - | \u2013 | \u2014 |-|: |, г |, г: | (г) ")
    weighted_phrases = [
        (choose_alternative(NUTRIENT_NAMES) + separator + amount, 28),
        (amount, 20),
        (generate_energy(), 12),
        (choose_alternative(HEADINGS), 14),
        (random.choice(dictionaries.russian_words), 20),
        (choose_alternative(ENGLISH_TERMS), 3),
        (random.choice(dictionaries.english_words), 3),
    ]
    phrases, weights = zip(*weighted_phrases, strict=True)
    phrase: str = random.choices(phrases, weights)[0]
    return phrase[0].upper() + phrase[1:] if random.random() < 0.35 else phrase


def generate_line(dictionaries: Dictionaries, min_length: int) -> str:
    line = generate_phrase(dictionaries)
    while len(line) < min_length:
        line += choose_alternative(" | |, |, |; |. |/") + generate_phrase(dictionaries)
    return line.upper() if random.random() < 0.18 else line


def encode_text(text: str) -> list[int]:
    """Returns the classes of `text` in lower case, with dashes and Kazakh letters folded."""
    folded_text = text.lower().translate(str.maketrans("ёқөі\u2013\u2014", "екоi--"))
    return [ALPHABET.index(character) + 1 for character in folded_text if character in ALPHABET]

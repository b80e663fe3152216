"""Invented project names, each with its Arabic translation."""

from collections.abc import Iterator
from itertools import count, product
from random import Random

THEMES = {
    "Amber": "العنبر", "Acacia": "السنط", "Almond": "اللوز", "Basil": "الريحان", "Cedar": "الأرز",
    "Coral": "المرجان", "Crescent": "الهلال", "Crystal": "الكريستال", "Diamond": "الألماس", "Emerald": "الزمرد",
    "Falcon": "الصقر", "Gazelle": "الغزال", "Ghaf": "الغاف", "Horizon": "الأفق", "Iris": "السوسن",
    "Ivory": "العاج", "Jasmine": "الياسمين", "Lavender": "الخزامى", "Lily": "الزنبق", "Lotus": "اللوتس",
    "Maple": "القيقب", "Noor": "النور", "Olive": "الزيتون", "Onyx": "العقيق", "Orchid": "الأوركيد",
    "Oryx": "المها", "Pearl": "اللؤلؤ", "Pine": "الصنوبر", "Rose": "الورد", "Ruby": "الياقوت",
    "Saffron": "الزعفران", "Salam": "السلام", "Sidra": "السدرة", "Silver": "الفضة", "Sunrise": "الشروق",
    "Topaz": "التوباز", "Tulip": "التوليب", "Turquoise": "الفيروز", "Violet": "البنفسج", "Willow": "الصفصاف",
}  # fmt: skip
FEATURES = {
    "Park": "منتزه", "Garden": "حديقة", "Oasis": "واحة", "Gate": "بوابة", "Square": "ميدان",
    "Avenue": "جادة", "Grove": "بستان", "Hill": "تلة", "Valley": "وادي", "Spring": "نبع",
    "View": "إطلالة", "Star": "نجمة", "Crown": "تاج", "Breeze": "نسيم", "Meadow": "مرج",
    "Bridge": "جسر", "Dune": "كثيب", "Summit": "قمة", "Lane": "درب", "Corner": "ركن",
}  # fmt: skip
BUILDING_TYPES = [
    ("Residences", "مساكن"), ("House", "دار"), ("Court", "رحاب"), ("Heights", "مرتفعات"),
    ("Apartments", "شقق"), ("Terraces", "شرفات"), ("Building", "بناية"), ("Place", "مجمع"),
]  # fmt: skip


def generate_project_names(random: Random) -> Iterator[tuple[str, str]]:
    """Yields unique (English, Arabic) names without end. A theme and feature pair repeats only after all others."""
    pairs = list(product(THEMES, FEATURES))
    random.shuffle(pairs)
    for phase in count(1):
        phase_name, phase_name_ar = (f" Phase {phase}", f" المرحلة {phase}") if phase > 1 else ("", "")
        for type_offset, (index, (theme, feature)) in product(range(len(BUILDING_TYPES)), enumerate(pairs)):
            building_type, building_type_ar = BUILDING_TYPES[(index + type_offset) % len(BUILDING_TYPES)]
            yield (
                f"{theme} {feature} {building_type}{phase_name}",
                f"{building_type_ar} {FEATURES[feature]} {THEMES[theme]}{phase_name_ar}",
            )

"""Draws the photos of the demo issues: a subject on striped turf."""

from collections.abc import Callable
from io import BytesIO
from math import cos, sin, tau
from random import Random

from PIL import Image, ImageChops, ImageFilter
from PIL.ImageDraw import Draw, ImageDraw

WIDTH, HEIGHT = 800, 600
PATCH_VERTEX_COUNT = 60
# A circle on the ground is this much flatter, seen from eye height.
PERSPECTIVE_RATIO = 0.6

DrawSubject = Callable[[ImageDraw, Random], None]


def draw_patch(
    draw: ImageDraw, random: Random, center: tuple[float, float], radius: float, color: str
) -> None:
    """Fill an irregular round shape on the ground."""
    phase = random.uniform(0, tau)
    vertices = []
    for index in range(PATCH_VERTEX_COUNT):
        angle = tau * index / PATCH_VERTEX_COUNT
        distance = radius * (1 + 0.1 * sin(3 * angle + phase) + 0.05 * sin(5 * angle - phase))
        x, y = distance * cos(angle), distance * sin(angle) * PERSPECTIVE_RATIO
        vertices.append((center[0] + x, center[1] + y))
    draw.polygon(vertices, fill=color)


def draw_puddle(draw: ImageDraw, random: Random) -> None:
    for radius, color in ((310, "#1F452255"), (255, "#33564399"), (205, "#86AFC2CC")):
        draw_patch(draw, random, (400, 370), radius, color)
    draw_patch(draw, random, (350, 345), 110, "#D7E9F155")


def draw_leaking_head(draw: ImageDraw, random: Random) -> None:
    draw_puddle(draw, random)
    for radius in (80, 115, 155):
        half_height = radius * PERSPECTIVE_RATIO
        box = (400 - radius, 370 - half_height, 400 + radius, 370 + half_height)
        draw.ellipse(box, outline="#FFFFFF66", width=3)
    draw.ellipse((345, 340, 455, 404), fill="#15191B")
    draw.ellipse((358, 344, 442, 388), fill="#333A3E", outline="#576065", width=3)
    for _ in range(420):
        progress = random.random()
        x = 400 + progress * random.uniform(-60, 210)
        y = 362 - progress * (1 - progress) * random.uniform(620, 900)
        draw.circle((x, y), random.uniform(1, 3.5), fill="#F2FAFFB0")


def draw_spots(draw: ImageDraw, random: Random) -> None:
    for _ in range(46):
        center = (random.gauss(400, 190), random.uniform(90, 560))
        radius = random.uniform(6, 14) + center[1] / 36
        draw_patch(draw, random, center, radius * 1.5, "#9AA24C77")
        draw_patch(draw, random, center, radius, "#D9C98FE0")


def draw_ruts(draw: ImageDraw, _random: Random) -> None:
    for side in (-1, 1):
        for y in range(0, HEIGHT + 20, 9):
            x = 400 + 90 * sin(y / 210) + side * (55 + y * 0.22)
            half_width = 14 + y * 0.06
            draw.ellipse((x - half_width, y - 14, x + half_width, y + 14), fill="#5C432AB0")
            draw.line((x - half_width * 0.7, y - 9, x + half_width * 0.7, y - 6), "#33241699", 3)


def draw_fallen_limb(draw: ImageDraw, random: Random) -> None:
    limb = [(60, 470), (250, 400), (430, 305), (690, 225)]
    draw.line([(x + 14, y + 34) for x, y in limb], fill="#10250F66", width=58, joint="curve")
    for fork, tip in ((1, (330, 170)), (2, (620, 430)), (2, (520, 120)), (3, (730, 190))):
        draw.line((limb[fork], tip), fill="#54402D", width=17)
        for _ in range(70):
            center = (random.gauss(tip[0], 42), random.gauss(tip[1], 32))
            draw_patch(draw, random, center, 14, random.choice(("#1F4A1E", "#2E6126", "#8DB04A")))
    draw.line(limb, fill="#5F4833", width=46, joint="curve")
    draw.line([(x, y - 12) for x, y in limb], fill="#82674A", width=9, joint="curve")
    draw.ellipse((42, 444, 80, 496), fill="#E3C99B")


def draw_washout(draw: ImageDraw, random: Random) -> None:
    draw.ellipse((30, 130, 770, 640), fill="#4A3A23")
    draw.ellipse((36, 146, 764, 640), fill="#E2D1A4")
    for start_x in (270, 400, 520):
        channel = [
            (start_x + (400 - start_x) * step / 12 + random.uniform(-12, 12), 170 + step * 32)
            for step in range(10)
        ]
        draw.line(channel, fill="#B59C6B", width=30, joint="curve")
        draw.line(channel, fill="#85693F", width=11, joint="curve")
    draw_patch(draw, random, (400, 480), 140, "#A08A5F")
    draw_patch(draw, random, (400, 480), 100, "#97A9A8")


def draw_oil_leak(draw: ImageDraw, random: Random) -> None:
    draw.rectangle((0, 0, WIDTH, HEIGHT), fill="#A6A8A3")
    draw_patch(draw, random, (380, 350), 340, "#00000026")
    draw_patch(draw, random, (520, 460), 120, "#46300FDD")
    draw.rounded_rectangle((-40, -40, 700, 210), 50, fill="#B5271D")
    draw.circle((210, 240), 175, fill="#1B1D1E")
    draw.circle((210, 240), 88, fill="#C9CCCB", outline="#787C7C", width=8)
    draw.circle((210, 240), 24, fill="#55595A")
    hose = [(420, 205), (445, 270), (520, 300), (590, 270), (620, 205)]
    draw.line(hose, fill="#141414", width=20, joint="curve")
    draw.rounded_rectangle((495, 282, 545, 314), 5, fill="#D2B25A")
    for y in (335, 375, 420):
        draw.ellipse((514, y - 10, 526, y + 10), fill="#6B4510")


def draw_turf(draw: ImageDraw, random: Random) -> None:
    draw.rectangle((0, 0, WIDTH, HEIGHT), fill="#4F8A38")
    vanishing_point = (random.uniform(100, 700), -500)
    for x in range(-1000, 1800, 440):
        draw.polygon([vanishing_point, (x, HEIGHT), (x + 220, HEIGHT)], fill="#649F45")


def draw_photo(draw_subject: DrawSubject, *, seed: int) -> bytes:
    random = Random(seed)
    image = Image.new("RGB", (WIDTH, HEIGHT))
    draw = Draw(image, "RGBA")
    draw_turf(draw, random)
    draw_subject(draw, random)

    noise_size = (WIDTH // 2, HEIGHT // 4)
    noise = Image.frombytes("L", noise_size, random.randbytes(noise_size[0] * noise_size[1]))
    texture = noise.point(lambda value: value // 6).resize(image.size).convert("RGB")
    photo = ImageChops.add(image.filter(ImageFilter.BoxBlur(1)), texture, offset=-21)
    output = BytesIO()
    photo.save(output, "JPEG", quality=90)
    return output.getvalue()

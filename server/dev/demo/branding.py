"""The demo club's crest: a heron standing in a creek."""

from io import BytesIO
from pathlib import Path
from uuid import uuid4

from PIL import Image, ImageDraw
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.courses.models import Course
from dewline.media.service import create_media
from dewline.users.models import Role, User

BRAND_COLOR = "#17506B"
GOLD = "#D9B861"
WHITE = "#FFFFFF"
WATER = "#8CC5D9"


def draw_logo() -> bytes:
    # Drawn at twice the final size, because ImageDraw does not antialias.
    image = Image.new("RGBA", (800, 800))
    draw = ImageDraw.Draw(image)
    draw.circle((400, 400), 396, fill=BRAND_COLOR)
    draw.circle((400, 400), 364, outline=GOLD, width=12)

    body = [(470, 365), (482, 410), (450, 462), (385, 492), (305, 500), (212, 522), (275, 440)]
    draw.polygon([*body, (335, 385), (395, 355), (440, 350)], fill=WHITE)
    neck = [(452, 400), (472, 355), (465, 315), (432, 270), (420, 230), (432, 198), (462, 188)]
    draw.line(neck, fill=WHITE, width=34, joint="curve")
    beak = [(485, 174), (610, 205), (485, 206)]
    draw.polygon(beak, fill=GOLD)
    draw.ellipse((425, 164, 502, 214), fill=WHITE)
    plume = [(450, 166), (340, 178), (432, 192)]
    draw.polygon(plume, fill=WHITE)
    draw.circle((472, 185), 6, fill=BRAND_COLOR)
    wing = [(425, 400), (385, 447), (290, 472)]
    draw.line(wing, fill=BRAND_COLOR, width=8, joint="curve")
    for leg in ([(385, 492), (385, 620)], [(415, 480), (445, 545), (430, 620)]):
        draw.line(leg, fill=GOLD, width=11, joint="curve")
    for half_width, y in ((170, 622), (110, 660), (50, 698)):
        draw.rounded_rectangle((400 - half_width, y - 7, 400 + half_width, y + 7), 7, fill=WATER)

    output = BytesIO()
    image.reduce(2).save(output, "PNG")
    return output.getvalue()


async def seed_branding(session: AsyncSession, *, course: Course, media_directory: Path) -> None:
    statement = select(User).where(User.course_id == course.id, User.role == Role.ADMIN)
    admin = (await session.scalars(statement)).one()
    logo = await create_media(
        session, user=admin, media_id=uuid4(), content=draw_logo(), media_directory=media_directory
    )
    course.logo_key = logo.key
    course.brand_color = BRAND_COLOR

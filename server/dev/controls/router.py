"""Routes under /dev, with which end-to-end tests arrange what the API cannot."""

from fastapi import APIRouter

from dev.controls import application_records, courses, mail, weather

router = APIRouter(prefix="/dev", include_in_schema=False)
router.include_router(application_records.router)
router.include_router(courses.router)
router.include_router(mail.router)
router.include_router(weather.router)

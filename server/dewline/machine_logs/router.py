from dewline.routing import create_router

router = create_router("machine-logs")

"""Prints the OpenAPI file: python -m evenweek.openapi"""

import json

from fastapi import FastAPI

from evenweek.router import router

if __name__ == "__main__":
    app = FastAPI(title="Evenweek", version="1", separate_input_output_schemas=False)
    app.include_router(router)
    print(json.dumps(app.openapi(), indent=2))

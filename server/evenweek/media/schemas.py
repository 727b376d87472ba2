from evenweek.catalog.schemas import MediaUrl
from evenweek.schemas import ApiModel


class UploadResponse(ApiModel):
    url: MediaUrl

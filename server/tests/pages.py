def fetch_items(client, path, **params):
    return client.get(path, params=params).raise_for_status().json()["items"]


def fetch_names(client, path, **params):
    return [item["name"] for item in fetch_items(client, path, **params)]


def fetch_names_by_page(client, path, **params):
    pages = [client.get(path, params=params).json()]
    while pages[-1]["nextCursor"] is not None:
        pages.append(client.get(path, params=params | {"cursor": pages[-1]["nextCursor"]}).json())
    return [[item["name"] for item in page["items"]] for page in pages]

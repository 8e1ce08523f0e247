def list_texts(response):
    return [item["text"] for item in response.json()["items"]]

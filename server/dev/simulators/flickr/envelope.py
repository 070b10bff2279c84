"""Flickr's response envelope. A failure has HTTP status 200, like a success."""

import json
from typing import Any
from xml.etree.ElementTree import Element, SubElement, tostring

from flask import Response, request

Payload = dict[str, Any]


class FlickrError(Exception):
    def __init__(self, code: int, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


def wrap_content(value: str | int) -> Payload:
    return {"_content": value}


def build_success_response(payload: Payload) -> Response:
    if _is_json_requested():
        return _build_json_response({**payload, "stat": "ok"}, "application/json")
    return _build_xml_response({"stat": "ok", **payload})


def build_failure_response(error: FlickrError) -> Response:
    if _is_json_requested():
        body = {"stat": "fail", "code": error.code, "message": error.message}
        return _build_json_response(body, "text/plain")
    return _build_xml_response({"stat": "fail", "err": {"code": error.code, "msg": error.message}})


def _is_json_requested() -> bool:
    is_upload = str(request.endpoint).endswith(".upload")
    return request.values.get("format") == "json" and not is_upload


def _build_json_response(body: Payload, mimetype: str) -> Response:
    text = json.dumps(body, separators=(",", ":")).replace("/", "\\/")
    if request.values.get("nojsoncallback") == "1":
        return Response(text, mimetype=mimetype)
    return Response(f"jsonFlickrApi({text})", mimetype="text/javascript")


def _build_xml_response(body: Payload) -> Response:
    root = Element("rsp")
    _fill_element(root, body)
    return Response(tostring(root, encoding="utf-8", xml_declaration=True), mimetype="text/xml")


def _fill_element(element: Element, payload: Payload) -> None:
    for name, value in payload.items():
        if name == "_content":
            element.text = str(value)
        elif isinstance(value, dict):
            _fill_element(SubElement(element, name), value)
        elif isinstance(value, list):
            for item in value:
                _fill_element(SubElement(element, name), item)
        else:
            element.set(name, "" if value is None else str(value))

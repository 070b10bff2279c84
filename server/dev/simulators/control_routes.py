"""The routes under `/_control/<service>` through which tests operate a simulator."""

from dataclasses import asdict

from flask import Blueprint, Response, abort, jsonify, request, send_file
from pydantic import ValidationError

from dev.simulators.base import Simulator
from dev.simulators.control import Fault, LoginSelection, Settings, UploadReport


class ControlRoutes:
    def __init__(self, simulator: Simulator) -> None:
        self._simulator = simulator
        self._context = simulator.context
        self._control = simulator.context.control
        self.blueprint = Blueprint(f"{simulator.context.service}_control", __name__)
        self.blueprint.register_error_handler(ValidationError, _build_validation_response)
        self.blueprint.patch("/settings")(self.update_settings)
        self.blueprint.post("/faults")(self.add_fault)
        self.blueprint.delete("/faults")(self.clear_faults)
        self.blueprint.get("/calls")(self._control.get_call_counts)
        self.blueprint.delete("/calls")(self.clear_call_counts)
        self.blueprint.post("/revoke")(self.revoke_tokens)
        self.blueprint.post("/expire")(self.expire_tokens)
        self.blueprint.post("/reset")(self.reset_simulator)
        self.blueprint.get("/uploads")(self.list_uploads)
        self.blueprint.get("/uploads/<upload_id>")(self.download_upload)

    def update_settings(self) -> Response:
        changes = Settings.model_validate(request.json).model_dump(exclude_unset=True)
        self._control.settings = self._control.settings.model_copy(update=changes)
        return Response(status=204)

    def add_fault(self) -> Response:
        self._control.add_fault(Fault.model_validate(request.json))
        return Response(status=204)

    def clear_faults(self) -> Response:
        self._control.clear_faults()
        return Response(status=204)

    def clear_call_counts(self) -> Response:
        self._control.clear_call_counts()
        return Response(status=204)

    def revoke_tokens(self) -> Response:
        self._simulator.revoke_tokens(self._read_login_id())
        return Response(status=204)

    def expire_tokens(self) -> Response:
        self._simulator.expire_tokens(self._read_login_id())
        return Response(status=204)

    def reset_simulator(self) -> Response:
        with self._context.state.lock:
            self._simulator.reset()
        return Response(status=204)

    def list_uploads(self) -> Response:
        with self._context.state.lock:
            reports = [
                UploadReport(**asdict(upload), metadata=self._simulator.describe_upload(upload))
                for upload in self._context.uploads.list_all()
            ]
        return jsonify([report.model_dump(by_alias=True) for report in reports])

    def download_upload(self, upload_id: str) -> Response:
        if self._context.uploads.get(upload_id) is None:
            abort(404, f"Unknown upload id {upload_id!r}")
        return send_file(self._context.uploads.get_path(upload_id), "application/octet-stream")

    def _read_login_id(self) -> str:
        login_id = LoginSelection.model_validate(request.json).login_id
        if all(login.id != login_id for login in self._context.logins):
            abort(422, f"Unknown loginId {login_id!r}")
        return login_id


def _build_validation_response(error: ValidationError) -> Response:
    return Response(error.json(include_url=False), status=422, mimetype="application/json")

from saywell.config import Settings
from saywell.reflections.writers.builtin.writer import BuiltinWriter
from saywell.reflections.writers.chat_completions import ChatCompletionsWriter
from saywell.reflections.writers.interface import ReflectionWriter


def create_reflection_writer(settings: Settings) -> ReflectionWriter:
    if settings.language_model_url is None:
        return BuiltinWriter()
    return ChatCompletionsWriter(
        settings.language_model_url, settings.language_model_name, settings.language_model_api_key
    )

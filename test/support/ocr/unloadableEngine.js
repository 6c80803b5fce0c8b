// Fails at import, as the OCR engine does on a platform that has no onnxruntime-node binary.
throw new Error('Cannot find module onnxruntime_binding.node');

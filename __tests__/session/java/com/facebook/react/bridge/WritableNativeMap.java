package com.facebook.react.bridge;

public final class WritableNativeMap {
    public String json = "{}";
}

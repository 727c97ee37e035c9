package com.facebook.react.module.model;

public final class ReactModuleInfo {
    public final boolean turbo;

    public ReactModuleInfo(String name, String className, boolean canOverrideExistingModule,
            boolean needsEagerInit, boolean isCxxModule, boolean isTurboModule) {
        turbo = isTurboModule;
    }
}

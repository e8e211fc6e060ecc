export const DEMO_PASSWORD = "crewmark-demo";

export const DEMO_USERS = {
  admin: { role: "admin", name: "Alex Kim", email: "alex@northgate.example" },
  supervisor: { role: "supervisor", name: "Dana Reyes", email: "dana@northgate.example" },
  employee: { role: "employee", name: "Sam Okafor", email: "sam@northgate.example" },
  secondEmployee: { role: "employee", name: "Lee Tran", email: "lee@northgate.example" },
} as const;
